import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';

/**
 * A heading above a group of content.
 * @param props.action Button props for a text button beside the title, such as `{ label, onPress }`.
 */
export function Section({ title, action, style, children, ...viewProps }) {
  return (
    <View style={[styles.section, style]} {...viewProps}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="subheading" style={styles.title}>
          {title}
        </AppText>
        {action && <Button variant="text" size="small" style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 32, paddingLeft: spacing.xs },
  title: { flex: 1 },
  action: { maxWidth: '50%', marginVertical: -6, marginRight: -spacing.sm },
});
