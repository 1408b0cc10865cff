import { StyleSheet } from 'react-native';

import { Row } from '../layout/Stack';
import { AppText } from './AppText';

/**
 * A label and its value, which wraps to its own line if both do not fit.
 * @param props.size 'regular' or 'small'.
 */
export function DetailRow({ label, value, size = 'regular' }) {
  const isSmall = size === 'small';
  return (
    <Row accessible justify="space-between" wrap style={styles.row}>
      <AppText variant={isSmall ? 'bodySmall' : 'body'} tone="secondary" style={styles.text}>
        {label}
      </AppText>
      <AppText variant={isSmall ? 'label' : 'bodyStrong'} style={styles.text}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, text: { maxWidth: '100%' } });
