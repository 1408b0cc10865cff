import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, ProgressBar } from '../../../components';

export function HouseholdCard({ name, capUsage: { plan, limit, usedCount } }) {
  const { t } = useTranslation('members');
  const usageText = t('usage', { plan: t(`premium:tiers.${plan}`), usedCount, limit });
  return (
    <Card style={{ paddingTop: 6, gap: 4 }}>
      <ListRow
        icon={House}
        title={name}
        subtitle={usageText}
        isInset={false}
        onPress={() => router.push('/premium')}
      />
      <ProgressBar label={usageText} progress={usedCount / limit} />
    </Card>
  );
}
