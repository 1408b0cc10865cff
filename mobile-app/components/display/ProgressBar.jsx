import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../hooks';

const toPercentage = (ratio) => Math.min(Math.max(ratio, 0), 1) * 100;

/**
 * Every position is a ratio from 0 to 1, and is clamped.
 * @param props.label The accessible name.
 * @param props.secondaryProgress The end of a lighter segment behind `progress`.
 * @param props.marker The position of a vertical mark.
 * @param props.color Replaces the colour of `tone`.
 */
export function ProgressBar({
  label,
  progress,
  secondaryProgress,
  marker,
  tone = 'primary',
  color,
  style,
}) {
  const styles = useStyles();
  const { tones } = useTheme();
  const backgroundColor = color ?? tones[tone].color;
  const getFillStyle = (ratio) => ({ backgroundColor, width: `${toPercentage(ratio)}%` });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(toPercentage(progress))}
      style={[styles.track, style]}
    >
      {secondaryProgress > progress && (
        <View style={[styles.fill, styles.secondaryFill, getFillStyle(secondaryProgress)]} />
      )}
      <View style={[styles.fill, getFillStyle(progress)]} />
      {marker != null && <View style={[styles.marker, { left: `${toPercentage(marker)}%` }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: radii.pill },
  secondaryFill: { opacity: 0.35 },
  marker: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.textSecondary,
  },
}));
