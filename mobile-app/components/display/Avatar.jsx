import { StyleSheet, Text, View } from 'react-native';

import { radii } from '../../constants/theme';

// Each has a contrast of at least 4.5 with white.
const BACKGROUND_COLORS = [
  '#7C3AED',
  '#0B805A',
  '#1F76B0',
  '#BE185D',
  '#B45309',
  '#0E7490',
  '#4F46E5',
];

function getInitials(name) {
  const words = name.trim().split(/\s+/, 2);
  return words.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}

function getBackgroundColor(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return BACKGROUND_COLORS[checksum % BACKGROUND_COLORS.length];
}

/** A decorative circle with a person's initials, in a colour derived from `name`. */
export function Avatar({ name, size = 40, style }) {
  const backgroundColor = getBackgroundColor(name ?? '');
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }, style]}
    >
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.4 }]}>
        {getInitials(name ?? '')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  initials: { color: '#FFFFFF', fontWeight: '600' },
});
