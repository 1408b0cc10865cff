import { Text, View } from 'react-native';

import { createThemedStyles } from '../../hooks';

const MAX_COUNT = 99;

/** The number of items that need action. The enclosing control's label must state it too. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text allowFontScaling={false} style={styles.count}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.expense,
  },
  count: {
    color: colors.onPrimary,
    fontSize: 11,
    lineHeight: 18,
    fontWeight: '700',
    textAlign: 'center',
  },
}));
