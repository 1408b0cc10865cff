import { StyleSheet } from 'react-native';

import { AppText, Row } from '../../../components';

export function DetailRow({ label, value }) {
  return (
    <Row accessible>
      <AppText variant="bodySmall" tone="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
