import { ListRow } from '../layout/ListRow';
import { FieldFrame } from './FieldFrame';
import { SwitchIndicator } from './SwitchIndicator';

/**
 * A row that toggles a boolean; the whole row is the touch target.
 * @param props.hint Secondary text below the label.
 * @param props.icon, props.isInset As for ListRow; pass `isInset` inside a `<Card variant="list">`.
 */
export function SwitchField({
  label,
  hint,
  icon,
  value,
  onChange,
  error,
  disabled,
  isInset = false,
  style,
}) {
  return (
    <FieldFrame error={error} style={style}>
      <ListRow
        role="switch"
        aria-label={label}
        accessibilityHint={hint}
        aria-checked={Boolean(value)}
        title={label}
        subtitle={hint}
        icon={icon}
        isInset={isInset}
        disabled={disabled}
        trailing={<SwitchIndicator isOn={Boolean(value)} disabled={disabled} />}
        onPress={() => onChange(!value)}
      />
    </FieldFrame>
  );
}
