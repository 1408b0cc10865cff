import { View } from 'react-native';

import { FieldFrame, Touchable } from '../../../components';
import { createThemedStyles, useLayoutWidth, useTheme } from '../../../hooks';

const MAX_COLUMN_COUNT = 7;

/** A radio group of round options, each `{ value, label, content }`. */
export function ChoiceGrid({ label, options, value, onChange, error }) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const [width, layoutProps] = useLayoutWidth();
  const columnCount =
    Math.min(MAX_COLUMN_COUNT, Math.floor(width / sizes.minTouchTarget)) || MAX_COLUMN_COUNT;
  // Rounded down, so that rounding to device pixels never wraps the last column.
  const cellWidth = `${Math.floor(1000 / columnCount) / 10}%`;

  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.grid} {...layoutProps}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            style={[styles.cell, { width: cellWidth }]}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.ring, option.value === value && styles.selectedRing]}>
              {option.content}
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderRadius: radii.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.text },
}));
