import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../hooks';

/** The platform's switch, for display only: the surrounding row handles presses. */
export function SwitchIndicator({ isOn, disabled }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Switch
        value={isOn}
        disabled={disabled}
        thumbColor={colors.onGradient}
        trackColor={{ false: colors.textMuted, true: colors.primary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
