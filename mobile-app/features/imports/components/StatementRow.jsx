import { useTranslation } from 'react-i18next';

import { AmountText, ListRow } from '../../../components';
import { useFormatDate } from '../../../hooks';
import { joinLabels } from '../../transactions';

/** A row of the file or of the ledger. `caption` precedes the date. */
export function StatementRow({ row, caption, isInset }) {
  const { t } = useTranslation('imports');
  const formatDate = useFormatDate();
  return (
    <ListRow
      title={row.note || t('noDescription')}
      subtitle={joinLabels(caption, formatDate(row.date, 'medium'))}
      isInset={isInset}
      trailing={
        <AmountText
          amountMinor={row.signedAmountMinor}
          currency={row.currency}
          tone="auto"
          showSign
        />
      }
    />
  );
}
