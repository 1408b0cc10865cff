import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, Card, Notice, Row, SkeletonList, Stack } from '../../../components';
import { getErrorMessage, useTheme } from '../../../hooks';
import { useIsOnline } from '../../../services';
import { useFormatPrice } from '../hooks/useFormatPrice';

/** The plans on sale. They are radio buttons if `onSelect` is given. */
export function OfferList({ offers, error, onRetry, selectedPlan, onSelect }) {
  const { t } = useTranslation('premium');
  const isOnline = useIsOnline();

  if (!offers && !isOnline) return <Notice message={t('offline')} />;
  if (error) {
    const action = { label: t('common:actions.retry'), onPress: onRetry };
    return <Notice tone="expense" message={getErrorMessage(error)} action={action} />;
  }
  if (!offers) return <SkeletonList rowCount={2} />;
  if (offers.length === 0) return <Notice message={t('errors.unavailable')} />;

  return (
    <Stack gap="sm" {...(onSelect && { role: 'radiogroup', 'aria-label': t('plans.title') })}>
      {offers.map((offer) => (
        <OfferCard
          key={offer.plan}
          offer={offer}
          isSelected={offer.plan === selectedPlan}
          onSelect={onSelect}
        />
      ))}
    </Stack>
  );
}

function OfferCard({ offer, isSelected, onSelect }) {
  const { t } = useTranslation('premium');
  const { colors } = useTheme();
  const formatPrice = useFormatPrice();
  const { plan, trialDayCount } = offer;
  const radioProps = onSelect && {
    role: 'radio',
    'aria-checked': isSelected,
    onPress: () => onSelect(plan),
  };

  return (
    <Card style={isSelected && { borderColor: colors.primary }} {...radioProps}>
      <Row>
        <Stack flex={1} gap="xxs">
          <Row wrap>
            <AppText variant="bodyStrong">{t(`plans.${plan}.name`)}</AppText>
            {trialDayCount > 0 && (
              <Badge tone="income" label={t('trial', { count: trialDayCount })} />
            )}
          </Row>
          <AppText tone="secondary">{formatPrice(offer)}</AppText>
        </Stack>
        {isSelected && <CircleCheck size={24} color={colors.primaryText} />}
        {!isSelected && onSelect && <Circle size={24} color={colors.textMuted} />}
      </Row>
    </Card>
  );
}
