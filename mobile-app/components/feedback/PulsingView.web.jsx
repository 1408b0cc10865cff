import { StyleSheet, View } from 'react-native';

import { skeletonPulse } from '../../constants/theme';

/** A CSS animation: on the web, Animated renders each frame and interrupts deferred renders. */
export function PulsingView({ style, ...viewProps }) {
  return <View style={[styles.pulse, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ '50%': { opacity: skeletonPulse.minOpacity } }],
    animationDuration: `${skeletonPulse.durationMs}ms`,
    animationIterationCount: 'infinite',
  },
});
