import { PLAN_LIMITS } from '@kinpurse/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Section } from '../../../components';

const ICONS_BY_LIMIT = { memberCount: Users, aiRequestCount: Sparkles };

export function BenefitList() {
  const { t } = useTranslation('premium');
  return (
    <Section title={t('benefits.title')}>
      <Card variant="list">
        {Object.entries(ICONS_BY_LIMIT).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`benefits.${name}`, { limit: PLAN_LIMITS.premium[name] })}
            subtitle={t('benefits.freeLimit', { limit: PLAN_LIMITS.free[name] })}
          />
        ))}
      </Card>
    </Section>
  );
}
