import { canReadAccount, getMonth, getMonthRange, shiftMonth } from '@kinpurse/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, SelectField } from '../../../components';
import { useDocuments, useSession, useToday, useTransactions } from '../../../services';
import { exportTransactionsCsv } from '../services/exportTransactionsCsv';
import { ExportCard } from './ExportCard';

function getYearRange(month) {
  const year = month.slice(0, 4);
  return { fromDate: `${year}-01-01`, toDate: `${year}-12-31` };
}

/** Each period's date range, from the current month. */
const PERIOD_RANGES = {
  all: () => ({}),
  thisMonth: getMonthRange,
  lastMonth: (month) => getMonthRange(shiftMonth(month, -1)),
  thisYear: getYearRange,
  lastYear: (month) => getYearRange(shiftMonth(month, -12)),
};

export function CsvExportCard() {
  const { t } = useTranslation('exports');
  const { userId } = useSession();
  const today = useToday();
  const accounts = useDocuments('accounts').filter((account) => canReadAccount(account, userId));
  const [period, setPeriod] = useState('all');
  const [accountId, setAccountId] = useState(null);
  const filter = {
    ...PERIOD_RANGES[period](getMonth(today)),
    accountIds: accountId ? [accountId] : [],
  };
  const isEmpty = useTransactions(filter, { limit: 1 }).data?.length === 0;

  return (
    <ExportCard
      icon={FileSpreadsheet}
      tone="income"
      title={t('csv.title')}
      description={t('csv.description')}
      label={t('csv.action')}
      disabled={isEmpty}
      onExport={() => exportTransactionsCsv(filter)}
    >
      <SelectField
        label={t('csv.period')}
        options={Object.keys(PERIOD_RANGES).map((value) => ({
          value,
          label: t(`periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <SelectField
        label={t('csv.account')}
        options={[
          { value: null, label: t('csv.allAccounts') },
          ...accounts.map(({ id, name, currency }) => ({
            value: id,
            label: name,
            description: currency,
          })),
        ]}
        value={accountId}
        onChange={setAccountId}
      />
      {isEmpty && <Notice message={t('csv.empty')} />}
    </ExportCard>
  );
}
