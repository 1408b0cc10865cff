import { getMonth, getMonthRange } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { useFormatDate } from '../../../hooks';
import { useDocumentMap } from '../../../services';
import { joinLabels } from '../../transactions';

/** Returns the functions that name a report's scope and its rows. */
export function useReportLabels() {
  const { t } = useTranslation('assistant');
  const formatDate = useFormatDate();
  const accounts = useDocumentMap('accounts');
  const categories = useDocumentMap('categories');
  const goals = useDocumentMap('goals');
  const memberships = useDocumentMap('memberships');

  const listNames = ({ categoryId, memberId, accountId, goalId }) => [
    categories.get(categoryId)?.name,
    memberships.get(memberId)?.displayName,
    accounts.get(accountId)?.name,
    goals.get(goalId)?.name,
  ];

  function formatPeriod({ kind, fromDate, toDate }) {
    if (kind === 'goals' || kind === 'balance') return null;
    if (kind === 'due') return t('reports.until', { date: formatDate(toDate) });
    if (fromDate === toDate) return formatDate(fromDate, 'relative');
    const monthRange = getMonthRange(getMonth(fromDate));
    const isWholeMonth = monthRange.fromDate === fromDate && monthRange.toDate === toDate;
    return isWholeMonth
      ? formatDate(fromDate, 'monthYear')
      : `${formatDate(fromDate)} – ${formatDate(toDate)}`;
  }

  return {
    getScopeLabel: (query) =>
      joinLabels(
        ...listNames(query),
        query.searchText && t('drafts.quote', { text: query.searchText }),
        formatPeriod(query),
      ),
    getRowLabel: (row) =>
      row.part
        ? t(`reports.parts.${row.part}`)
        : row.note || joinLabels(...listNames(row)) || t('common:uncategorized'),
  };
}
