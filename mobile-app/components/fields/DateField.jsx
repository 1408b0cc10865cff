import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Stack';
import { DateInput } from './DateInput';
import { FieldFrame } from './FieldFrame';

/**
 * A field that uses the platform's date picker.
 * @param props.value, props.minDate, props.maxDate 'YYYY-MM-DD'; `value` may be null.
 * @param props.isClearable Lets the user set `value` to null.
 */
export function DateField({
  label,
  value,
  onChange,
  error,
  hint,
  minDate,
  maxDate,
  isClearable = false,
  disabled,
  style,
}) {
  const { t } = useTranslation('common');
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <Row gap="xs">
        <DateInput
          label={label}
          value={value}
          onChange={onChange}
          minDate={minDate}
          maxDate={maxDate}
          isInvalid={Boolean(error)}
          disabled={disabled}
        />
        {isClearable && Boolean(value) && (
          <IconButton
            icon={X}
            tone="muted"
            label={t('actions.clear')}
            disabled={disabled}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
