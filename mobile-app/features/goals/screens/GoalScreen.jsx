import { router } from 'expo-router';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Row, Screen, Stack } from '../../../components';
import { useSheet } from '../../../hooks';
import { ContributionHistory } from '../components/ContributionHistory';
import { ContributionSheet } from '../components/ContributionSheet';
import { GoalLoader } from '../components/GoalLoader';
import { GoalOverview } from '../components/GoalOverview';

function GoalDetail({ goal }) {
  const { t } = useTranslation('goals');
  const contributionSheet = useSheet(ContributionSheet);
  return (
    <Screen
      title={goal.name}
      actions={
        <IconButton
          icon={Pencil}
          label={t('edit')}
          onPress={() => router.navigate(`/goals/edit/${goal.id}`)}
        />
      }
      footer={
        !goal.archived && (
          <Row>
            {goal.savedMinor > 0 && (
              <Stack flex={1}>
                <Button
                  variant="secondary"
                  icon={Minus}
                  label={t('withdraw')}
                  onPress={() => contributionSheet.open({ isWithdrawal: true })}
                />
              </Stack>
            )}
            <Stack flex={1}>
              <Button
                icon={Plus}
                label={t('contribute')}
                onPress={() => contributionSheet.open({ isWithdrawal: false })}
              />
            </Stack>
          </Row>
        )
      }
    >
      <GoalOverview goal={goal} />
      <ContributionHistory goal={goal} />
      {contributionSheet.render({ goal })}
    </Screen>
  );
}

export const GoalScreen = () => <GoalLoader component={GoalDetail} />;
