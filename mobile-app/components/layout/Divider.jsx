import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../hooks';

export function Divider({ style }) {
  return <View style={[useStyles().divider, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
