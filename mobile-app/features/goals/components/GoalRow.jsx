import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, CATEGORY_ICON_COMPONENTS, ListRow, ProgressBar, Row } from '../../../components';
import { useFormatAmount, useFormatDate, useFormatPercent } from '../../../hooks';
import { getGoalTone, GoalStatusBadge } from './GoalStatusBadge';

/** @param props.showsStatus Adds the status badge and the deadline. */
export function GoalRow({ goal, showsStatus = false }) {
  const { t } = useTranslation('goals');
  const formatAmount = useFormatAmount();
  const formatDate = useFormatDate();
  const formatPercent = useFormatPercent();
  const tone = getGoalTone(goal);
  return (
    <ListRow
      title={goal.name}
      subtitle={t('savedOfTarget', {
        saved: formatAmount(goal.savedMinor, goal.currency),
        target: formatAmount(goal.targetAmountMinor, goal.currency),
      })}
      icon={CATEGORY_ICON_COMPONENTS[goal.icon]}
      tone={tone}
      showChevron={false}
      style={styles.row}
      onPress={() => router.navigate(`/goals/${goal.id}`)}
    >
      <Row style={styles.line}>
        <ProgressBar label={goal.name} progress={goal.progress} tone={tone} style={styles.bar} />
        <AppText variant="captionStrong" tone={tone} align="right" style={styles.percent}>
          {formatPercent(goal.percent / 100)}
        </AppText>
      </Row>
      {showsStatus && (goal.deadline || goal.status === 'reached') && (
        <Row wrap style={styles.line}>
          <GoalStatusBadge goal={goal} />
          {goal.deadline && (
            <AppText variant="caption" tone="muted">
              {t('byDate', { date: formatDate(goal.deadline, 'medium') })}
            </AppText>
          )}
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  line: { marginTop: 6 },
  bar: { flex: 1 },
  percent: { minWidth: 34 },
});
