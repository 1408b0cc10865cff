import { findAccount, listFlaggedFields } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { useDocuments, useToday } from '../../../services';

/** Returns `listFlagMessages(draft)`: what must be corrected before the draft can be confirmed. */
export function useFlagMessages() {
  const { t } = useTranslation('assistant');
  const accounts = useDocuments('accounts');
  const today = useToday();

  return ({ kind, payload, flaggedFields }) => {
    // The accounts may have changed since the draft was written.
    const fields =
      kind === 'transaction' ? listFlaggedFields(payload, { accounts, today }) : flaggedFields;
    const accountCurrency = findAccount(accounts, payload.accountId)?.currency;
    return fields.map((field) =>
      t(`drafts.flags.${field}`, { currency: payload.currency, accountCurrency }),
    );
  };
}
