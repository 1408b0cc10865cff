import { AppText, Button, Sheet } from '@kinpurse/mobile-app/components';
import { createHostedBilling } from '@kinpurse/mobile-app/features/premium';
import { getDocument } from '@kinpurse/mobile-app/services';
import { create } from 'zustand';

import { callDevFunction } from './emulatedFirebase';

const PERIOD_DAY_COUNTS = { weekly: 7, annual: 365 };

const usePage = create(() => ({ page: null }));

function describeCheckout(plan, trialDayCount) {
  const event =
    trialDayCount > 0
      ? { plan, status: 'trialing', dayCount: trialDayCount }
      : { plan, status: 'active', dayCount: PERIOD_DAY_COUNTS[plan] };
  return {
    title: `Test checkout: ${plan}`,
    choices: [
      { label: 'Simulate a successful payment', outcome: 'success', event },
      { label: 'Simulate a declined payment', outcome: 'failed' },
      { label: 'Cancel checkout', outcome: 'canceled' },
    ],
  };
}

function describePortal({ providerId, plan, periodEnd }) {
  const changesByLabel = {
    'Simulate a renewal': { status: 'active', dayCount: PERIOD_DAY_COUNTS[plan] },
    'Simulate a failed renewal': { status: 'past_due', periodEnd },
    'Cancel subscription': { status: 'canceled', periodEnd },
    'Simulate expiry': { status: 'expired', dayCount: 0 },
  };
  return {
    title: 'Test subscription',
    choices: Object.entries(changesByLabel).map(([label, changes]) => ({
      label,
      outcome: 'success',
      event: { providerId, plan, ...changes },
    })),
  };
}

async function openFakePage(url) {
  const { searchParams } = new URL(url);
  const page = searchParams.has('plan')
    ? describeCheckout(searchParams.get('plan'), Number(searchParams.get('trial_days')))
    : describePortal(getDocument('subscriptions', 'current'));

  const { outcome, event } = await new Promise((resolve) => {
    usePage.setState({ page: { ...page, resolve } });
  });
  usePage.setState({ page: null });
  if (event) {
    await callDevFunction('billingProvider', {
      ...event,
      reference: searchParams.get('reference'),
    });
  }
  return outcome;
}

/** The billing interface, with a sheet in place of the provider's hosted pages. */
export const createFakeBilling = () => createHostedBilling({ openPage: openFakePage });

export function FakeBillingSheet() {
  const { page } = usePage();
  return (
    <Sheet
      isOpen={Boolean(page)}
      title={page?.title}
      onClose={() => page.resolve({ outcome: 'canceled' })}
    >
      <AppText variant="bodySmall" tone="secondary">
        Development only. No money is charged.
      </AppText>
      {page?.choices.map((choice, index) => (
        <Button
          key={choice.label}
          label={choice.label}
          variant={index === 0 ? 'primary' : 'outline'}
          onPress={() => page.resolve(choice)}
        />
      ))}
    </Sheet>
  );
}
