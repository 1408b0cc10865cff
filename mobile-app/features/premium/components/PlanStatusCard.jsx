import { getSubscriptionStatus } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Stack } from '../../../components';
import { useFormatDate } from '../../../hooks';

export function PlanStatusCard({ plan, subscription, now }) {
  const { t } = useTranslation('premium');
  const formatDate = useFormatDate();
  const description = subscription
    ? t(`status.${getSubscriptionStatus(subscription, now)}`, {
        plan: t(`plans.${subscription.plan}.name`),
        date: formatDate(subscription.periodEnd, 'long'),
      })
    : t('status.none');

  return (
    <Card variant="gradient">
      <Stack gap="xxs">
        <AppText variant="label" tone="onGradient">
          {t('currentPlan')}
        </AppText>
        <AppText role="heading" aria-level={2} variant="title" tone="onGradient">
          {t(`tiers.${plan}`)}
        </AppText>
      </Stack>
      <AppText aria-live="polite" variant="bodySmall" tone="onGradient">
        {description}
      </AppText>
    </Card>
  );
}
