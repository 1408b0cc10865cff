import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { showErrorToast, useServices } from '../../../hooks';

/** `outcome` is how the last checkout ended, until the subscription's status changes. */
export function usePurchase() {
  const { billing } = useServices();
  const [outcome, setOutcome] = useState(useLocalSearchParams().outcome);

  useEffect(() => billing.onStatusChange(() => setOutcome(null)), [billing]);

  async function purchasePlan(plan) {
    setOutcome('pending');
    const checkoutOutcome = await billing.purchase(plan).catch(showErrorToast);
    // The provider's event can arrive before its redirect, which then has nothing to add.
    setOutcome((current) => (current === 'pending' ? checkoutOutcome : current));
  }

  return { outcome, purchasePlan };
}
