import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/theme';
import { useTheme } from '../../hooks';

const TINT_ALPHA_HEX = '26';

/**
 * A decorative icon on a tinted circle.
 * @param props.icon A lucide component.
 * @param props.color A '#RRGGBB' colour that replaces `tone`.
 */
export function IconCircle({ icon: Icon, tone = 'primary', color, size = 40, style }) {
  const { tones } = useTheme();
  const backgroundColor = color ? `${color}${TINT_ALPHA_HEX}` : tones[tone].tint;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }, style]}
    >
      <Icon size={Math.min(size / 2, 34)} color={color ?? tones[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
