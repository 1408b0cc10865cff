import { View } from 'react-native';

import { createThemedStyles } from '../../hooks';
import { AppText } from '../display/AppText';
import { Touchable } from './Touchable';

/**
 * A radio group of two to four short options.
 * @param props.label The group's accessible name.
 * @param {{ value, label: string }[]} props.options
 */
export function SegmentedControl({ label, options, value, onChange, disabled, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="label" tone={isSelected ? 'primary' : 'secondary'} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, radii, shadows, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.minTouchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 12,
  },
  selected: { backgroundColor: isDark ? colors.track : colors.card, boxShadow: shadows.md },
}));
