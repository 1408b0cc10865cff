import { ScrollView, View } from 'react-native';

import { createThemedStyles, useTheme } from '../../hooks';
import { AppText } from '../display/AppText';
import { Touchable } from './Touchable';

/**
 * A compact action, or a toggle when `isSelected` is a boolean. A toggle has the checkbox role;
 * pass role="radio" for an exclusive choice.
 * @param props.icon, props.trailingIcon Lucide components.
 * @param props.leading An element before the label, such as an Avatar.
 */
export function Chip({
  label,
  isSelected,
  icon: Icon,
  trailingIcon: TrailingIcon,
  leading,
  role = isSelected === undefined ? 'button' : 'checkbox',
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const tone = isSelected ? 'primary' : 'secondary';
  const { color } = useTheme().tones[tone];
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        {Icon && <Icon size={16} color={color} style={styles.icon} />}
        <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={16} color={color} style={styles.icon} />}
      </View>
    </Touchable>
  );
}

/** One horizontally scrolling line of chips that extends over the parent's 16-point padding. */
export function ChipRow(scrollViewProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
      {...scrollViewProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  target: { minHeight: sizes.minTouchTarget, maxWidth: 250, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: sizes.minTouchTarget,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
}));
