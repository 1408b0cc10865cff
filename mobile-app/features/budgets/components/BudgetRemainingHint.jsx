import { getDateRangeError, getMonth, isValidDate } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components';
import { useToday } from '../../../services';
import { useBudgetStatuses } from '../hooks/useBudgetStatuses';
import { useDescribeBudget } from '../hooks/useDescribeBudget';

/** What is left in a category's budget in the month of `date`, or of today while it is invalid. */
export function BudgetRemainingHint({ categoryId, date }) {
  const { t } = useTranslation('budgets');
  const describeBudget = useDescribeBudget();
  const today = useToday();
  const isDateUsable = isValidDate(date) && !getDateRangeError(date, today);
  const { data: statuses } = useBudgetStatuses(getMonth(isDateUsable ? date : today));
  const status = statuses?.find(({ category }) => category.id === categoryId);
  if (!status) return null;

  const { tone, leftText } = describeBudget(status);
  return (
    <AppText
      variant="bodySmall"
      tone={status.state === 'within' ? 'secondary' : tone}
      aria-live="polite"
    >
      {t('remainingHint', { category: status.category.name, leftText })}
    </AppText>
  );
}
