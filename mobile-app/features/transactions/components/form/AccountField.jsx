import { canRecordInAccount, isPrivateAccount } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../../components';
import { useMemberName } from '../../../../hooks';
import { useDocuments, useSession } from '../../../../services';
import { ACCOUNT_TYPE_ICONS } from '../../constants/accountTypeIcons';
import { joinLabels } from '../../services/joinLabels';

/** A SelectField of the accounts that the user can record in, and the selected one. */
export function AccountField({ value, ...selectFieldProps }) {
  const { t } = useTranslation('transactions');
  const { userId } = useSession();
  const getMemberName = useMemberName();
  const options = useDocuments('accounts')
    .filter((account) => account.id === value || canRecordInAccount(account, userId))
    .map((account) => ({
      value: account.id,
      label: account.name,
      icon: ACCOUNT_TYPE_ICONS[account.type],
      description: joinLabels(
        account.currency,
        account.ownerUserId !== userId && getMemberName(account.ownerUserId),
        isPrivateAccount(account) && t('form.privateAccount'),
      ),
    }));
  return <SelectField value={value} options={options} {...selectFieldProps} />;
}
