import { StyleSheet, View } from 'react-native';

import { AppText } from '../display/AppText';
import { Row } from '../layout/Stack';

/** Names each series by its colour. A single series needs no legend. */
export function ChartLegend({ series }) {
  if (series.length < 2) return null;
  return (
    <Row aria-hidden wrap justify="center" gap="md" style={styles.legend}>
      {series.map(({ key, label, color, isDashed }) => (
        <Row key={key} gap={6}>
          <View
            style={[styles.swatch, { borderColor: color }, !isDashed && { backgroundColor: color }]}
          />
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: 8, rowGap: 4 },
  swatch: { width: 10, height: 10, borderRadius: 5, borderWidth: 2 },
});
