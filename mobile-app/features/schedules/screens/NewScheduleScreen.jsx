import { canRecordInAccount } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { useDocuments, useSession } from '../../../services';
import { MissingAccountScreen } from '../../transactions';
import { ScheduleForm } from '../components/ScheduleForm';

export function NewScheduleScreen() {
  const { t } = useTranslation('schedules');
  const { userId } = useSession();
  const hasAccount = useDocuments('accounts').some((account) =>
    canRecordInAccount(account, userId),
  );
  return hasAccount ? (
    <ScheduleForm title={t('form.newTitle')} autoFocus />
  ) : (
    <MissingAccountScreen title={t('form.newTitle')} />
  );
}
