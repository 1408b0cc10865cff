import { router } from 'expo-router';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Row, Screen, Stack } from '../../../components';
import { createId } from '../../../services';
import { ContributionHistory } from '../components/ContributionHistory';
import { ContributionSheet } from '../components/ContributionSheet';
import { GoalLoader } from '../components/GoalLoader';
import { GoalOverview } from '../components/GoalOverview';

function GoalDetail({ goal }) {
  const { t } = useTranslation('goals');
  const [sheet, setSheet] = useState(null);
  const openSheet = (isWithdrawal) => setSheet({ key: createId(), isWithdrawal });
  return (
    <Screen
      title={goal.name}
      actions={
        <IconButton
          icon={Pencil}
          label={t('edit')}
          onPress={() => router.navigate(`/goals/edit?id=${goal.id}`)}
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
                  onPress={() => openSheet(true)}
                />
              </Stack>
            )}
            <Stack flex={1}>
              <Button icon={Plus} label={t('contribute')} onPress={() => openSheet(false)} />
            </Stack>
          </Row>
        )
      }
    >
      <GoalOverview goal={goal} />
      <ContributionHistory goal={goal} />
      {sheet && <ContributionSheet key={sheet.key} goal={goal} isWithdrawal={sheet.isWithdrawal} />}
    </Screen>
  );
}

export const GoalScreen = () => <GoalLoader component={GoalDetail} />;
