import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { skeletonPulse } from '../../constants/theme';

export function PulsingView({ style, ...viewProps }) {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.timing(opacity, {
        toValue: skeletonPulse.minOpacity,
        duration: skeletonPulse.durationMs,
        easing: (progress) => Math.sin(progress * Math.PI),
        isInteraction: false,
        useNativeDriver: true,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return <Animated.View style={[{ opacity }, style]} {...viewProps} />;
}
