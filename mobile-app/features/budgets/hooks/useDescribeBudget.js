import { useTranslation } from 'react-i18next';

import { useFormatAmount } from '../../../hooks';
import { useWorkspace } from '../../../services';

const STATE_TONES = {
  within: 'primary',
  atRisk: 'warning',
  over: 'expense',
  rateMissing: 'warning',
};

/** Returns `describeBudget(status)`, which gives a budget status's `{ tone, leftText }`. */
export function useDescribeBudget() {
  const { t } = useTranslation('budgets');
  const formatAmount = useFormatAmount();
  const { baseCurrency } = useWorkspace();
  return ({ state, leftMinor }) => ({
    tone: STATE_TONES[state],
    leftText: t(`states.${state}`, {
      amount: formatAmount(Math.abs(leftMinor ?? 0), baseCurrency),
    }),
  });
}
