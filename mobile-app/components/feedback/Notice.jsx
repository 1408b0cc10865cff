import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';

export const getToneIcon = (tone) =>
  ({ income: CircleCheck, expense: CircleAlert, warning: TriangleAlert })[tone] ?? Info;

/**
 * An inline message. With tone="expense" it is an error, and has the alert role.
 * @param props.action Button props, such as `{ label, onPress }`.
 */
export function Notice({
  tone = 'info',
  icon: Icon = getToneIcon(tone),
  title,
  message,
  action,
  style,
  children,
  ...viewProps
}) {
  const { color, tint } = useTheme().tones[tone];
  return (
    <View
      role={tone === 'expense' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint, borderColor: `${color}2E` }, style]}
      {...viewProps}
    >
      <Icon size={20} color={color} />
      <View style={styles.content}>
        {Boolean(title) && <AppText variant="label">{title}</AppText>}
        {Boolean(message) && (
          <AppText variant="bodySmall" tone={title ? 'secondary' : 'default'}>
            {message}
          </AppText>
        )}
        {children}
        {action && <Button variant="text" size="small" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 12,
    padding: 14,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  content: { flex: 1, gap: spacing.xxs },
  action: { alignSelf: 'flex-start', marginLeft: -12, marginTop: -spacing.xs, marginBottom: -12 },
});
