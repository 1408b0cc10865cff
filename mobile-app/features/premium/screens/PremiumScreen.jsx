import { getEffectivePlan, isLiveSubscription } from '@kinpurse/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, OnlineButton, Screen, Section } from '../../../components';
import { getCorrectedTime, useDocument, useSession, useWorkspace } from '../../../services';
import { BenefitList } from '../components/BenefitList';
import { OfferList } from '../components/OfferList';
import { PlanStatusCard } from '../components/PlanStatusCard';
import { PurchaseButton } from '../components/PurchaseButton';
import { RestoreButton } from '../components/RestoreButton';
import { useOffers } from '../hooks/useOffers';
import { usePurchase } from '../hooks/usePurchase';

export function PremiumScreen() {
  const { t } = useTranslation('premium');
  const workspace = useWorkspace();
  const isOwner = useSession().userId === workspace.ownerId;
  const owner = useDocument('memberships', workspace.ownerId);
  const subscription = useDocument('subscriptions', 'current');
  const { offers, error, retry } = useOffers();
  const { outcome, purchasePlan } = usePurchase();
  const [preferredPlan, setPreferredPlan] = useState('annual');

  const now = getCorrectedTime();
  const isSubscribed = isLiveSubscription(subscription, now);
  const offer = offers?.find(({ plan }) => plan === preferredPlan) ?? offers?.[0];
  const canPurchase = isOwner && !isSubscribed && Boolean(offer);
  const selectedPlan = (isSubscribed && subscription.plan) || (canPurchase && offer.plan);
  const buttonProps = {
    isLoading: outcome === 'pending',
    onPress: () => purchasePlan(selectedPlan),
  };

  function renderFooter() {
    if (isOwner && isSubscribed) return <OnlineButton label={t('manage')} {...buttonProps} />;
    if (!canPurchase) return null;
    // A second checkout before the first is confirmed would charge twice.
    if (outcome === 'success') return <Notice role="status" message={t('confirming')} />;
    return (
      <>
        {outcome === 'failed' && <Notice tone="expense" message={t('errors.paymentFailed')} />}
        <PurchaseButton offer={offer} {...buttonProps} />
      </>
    );
  }

  return (
    <Screen title={t('title')} footer={renderFooter()}>
      <PlanStatusCard
        plan={getEffectivePlan(workspace, now)}
        subscription={subscription}
        now={now}
      />
      {!isOwner && owner && <Notice message={t('ownerOnly', { name: owner.displayName })} />}
      <BenefitList />
      <Section title={t('plans.title')}>
        <OfferList
          offers={offers}
          error={error}
          selectedPlan={selectedPlan}
          onRetry={retry}
          onSelect={canPurchase ? setPreferredPlan : undefined}
        />
      </Section>
      {isOwner && <RestoreButton />}
    </Screen>
  );
}
