import { View } from 'react-native';

import { createThemedStyles } from '../../hooks';

/** A drawn switch. The web Switch holds a focusable input, which cannot nest in a pressable row. */
export function SwitchIndicator({ isOn, disabled }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn, disabled && styles.disabled]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  trackOn: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.onGradient,
    transitionProperty: 'transform',
    transitionDuration: '120ms',
  },
  thumbOn: { transform: [{ translateX: 20 }] },
}));
