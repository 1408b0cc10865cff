import { useTranslation } from 'react-i18next';

import { AmountText, ListRow } from '../../../components';
import { useFormatDate } from '../../../hooks';
import { useEntryDescription } from '../hooks/useEntryDescription';

export function EntryRow({ entry, ...rowProps }) {
  const { t } = useTranslation('sync');
  const formatDate = useFormatDate();
  const { icon, title, changeKind, context, date, amount } = useEntryDescription(entry);
  const details = [t(`entry.kinds.${changeKind}`), context, date && formatDate(date, 'short')];
  return (
    <ListRow icon={icon} title={title} subtitle={details.filter(Boolean).join(' · ')} {...rowProps}>
      {amount && <AmountText {...amount} />}
    </ListRow>
  );
}
