import { ListRow } from '../../../components';
import { TransactionAmount, TransactionIcon, useTransactionLabels } from '../../transactions';

/** A ListRow with the icon, title and amount of a schedule's `template`. */
export function TemplateRow({ template, ...rowProps }) {
  return (
    <ListRow
      leading={<TransactionIcon transaction={template} />}
      title={useTransactionLabels(template).title}
      trailing={<TransactionAmount transaction={template} />}
      {...rowProps}
    />
  );
}
