import { useTranslation } from 'react-i18next';
import { CircularProgress } from 'react-native-circular-progress';

import { AmountText, AppText, Card, DetailRow, Divider, Row, Stack } from '../../../components';
import { useFormatAmount, useFormatDate, useFormatPercent, useTheme } from '../../../hooks';
import { getGoalTone, GoalStatusBadge } from './GoalStatusBadge';

export function GoalOverview({ goal }) {
  const { t } = useTranslation('goals');
  const { colors, tones } = useTheme();
  const formatAmount = useFormatAmount();
  const formatDate = useFormatDate();
  const formatPercent = useFormatPercent();
  const renderAmountRow = (label, amountMinor) =>
    amountMinor > 0 && (
      <DetailRow size="small" label={label} value={formatAmount(amountMinor, goal.currency)} />
    );

  return (
    <Card testID="goal-overview">
      <Stack align="center" gap="sm">
        <CircularProgress
          size={148}
          width={14}
          fill={100 * goal.progress}
          rotation={0}
          lineCap="round"
          tintColor={tones[getGoalTone(goal)].color}
          backgroundColor={colors.track}
        >
          {() => <AppText variant="title">{formatPercent(goal.percent / 100)}</AppText>}
        </CircularProgress>
        <AmountText
          amountMinor={goal.savedMinor}
          currency={goal.currency}
          variant="title"
          align="center"
          shrinkToFit
        />
        <Row wrap justify="center">
          <AppText tone="secondary">
            {t('ofTarget', { target: formatAmount(goal.targetAmountMinor, goal.currency) })}
          </AppText>
          <GoalStatusBadge goal={goal} />
        </Row>
      </Stack>
      {(goal.remainingMinor > 0 || goal.deadline) && <Divider />}
      {renderAmountRow(t('remaining'), goal.remainingMinor)}
      {goal.deadline && (
        <DetailRow size="small" label={t('deadline')} value={formatDate(goal.deadline, 'medium')} />
      )}
      {renderAmountRow(t('monthlyNeeded'), goal.monthlyNeededMinor)}
      {renderAmountRow(t('neededThisMonth'), goal.neededThisMonthMinor)}
    </Card>
  );
}
