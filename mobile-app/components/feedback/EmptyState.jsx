import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { IconCircle } from '../display/IconCircle';

/**
 * @param props.icon A lucide component.
 * @param props.action Button props for the next step, such as `{ label, icon, onPress }`.
 */
export function EmptyState({ icon, tone, title, message, action, style, children, ...viewProps }) {
  return (
    <View style={[styles.container, style]} {...viewProps}>
      <IconCircle icon={icon} tone={tone} size={80} style={styles.icon} />
      <AppText role="heading" aria-level={2} variant="subheading" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant="bodySmall" tone="secondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  icon: { marginBottom: spacing.sm },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.md },
});
