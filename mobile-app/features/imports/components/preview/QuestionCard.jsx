import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Circle from 'lucide-react-native/icons/circle';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Row, Section } from '../../../../components';
import { useFormatAmount, useFormatDate, useMaskNumerals, useTheme } from '../../../../hooks';
import { getColumnLabel, getFormatLabel } from './mappingLabels';

/** Asks what the file leaves open, and shows how each answer would read the same lines. */
export function QuestionCard({
  ambiguity: { field, options, examples },
  table,
  disabled,
  onAnswer,
}) {
  const { t } = useTranslation('imports');
  const { colors } = useTheme();
  const formatAmount = useFormatAmount();
  const formatDate = useFormatDate();
  const maskNumerals = useMaskNumerals();

  function formatReading(value, currency) {
    if (value === null) return t('questions.unreadable');
    if (field === 'dateOrder') return formatDate(value, 'medium');
    if (field === 'amountColumn') return maskNumerals(value);
    return formatAmount(value, currency, { showSign: field === 'amountSign' });
  }

  const renderOption = (option, optionIndex) => (
    <Card key={option} disabled={disabled} onPress={() => onAnswer(option)}>
      <Row>
        <Circle size={20} color={colors.primaryText} />
        <AppText variant="bodyStrong" style={{ flex: 1 }}>
          {field === 'amountColumn'
            ? getColumnLabel(t, table.columns[option])
            : getFormatLabel(t, field, option)}
        </AppText>
      </Row>
      {examples.map(({ line, text, currency, values }, exampleIndex) => (
        <Row key={exampleIndex}>
          <AppText variant="bodySmall" tone="secondary" numberOfLines={1} style={{ flexShrink: 1 }}>
            {field === 'dateOrder' ? text : maskNumerals(text) || t('line', { line })}
          </AppText>
          <ArrowRight size={14} color={colors.textMuted} style={{ flexShrink: 0 }} />
          <AppText variant="label" style={{ flexShrink: 0 }}>
            {formatReading(values[optionIndex], currency)}
          </AppText>
        </Row>
      ))}
    </Card>
  );

  return <Section title={t(`questions.${field}`)}>{options.map(renderOption)}</Section>;
}
