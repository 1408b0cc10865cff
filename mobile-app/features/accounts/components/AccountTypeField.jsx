import { ACCOUNT_TYPES } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { ACCOUNT_TYPE_ICONS } from '../../transactions';

export function AccountTypeField(selectFieldProps) {
  const { t } = useTranslation('accounts');
  const options = ACCOUNT_TYPES.map((value) => ({
    value,
    label: t(`types.${value}`),
    icon: ACCOUNT_TYPE_ICONS[value],
  }));
  return <SelectField label={t('form.type')} options={options} {...selectFieldProps} />;
}
