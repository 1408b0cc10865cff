import { Pressable, StyleSheet } from 'react-native';

import { useIsMotionReduced } from '../../hooks';

/**
 * A Pressable with the app's press feedback and the button role. Takes Pressable's props.
 * @param props.feedback 'scale' for controls, or 'opacity' for rows and cards.
 */
export function Touchable({ feedback = 'scale', style, ...pressableProps }) {
  const isMotionReduced = useIsMotionReduced();
  const pressedStyle = isMotionReduced ? styles.opacity : styles[feedback];
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  scale: { opacity: 0.85, transform: [{ scale: 0.96 }] },
  opacity: { opacity: 0.6 },
});
