import { useTranslation } from 'react-i18next';

import { useDocumentMap } from '../services';

/** Returns `getMemberName(userId)`. A deleted user has no membership, and gets a generic name. */
export function useMemberName() {
  const { t } = useTranslation('transactions');
  const memberships = useDocumentMap('memberships');
  return (userId) => memberships.get(userId)?.displayName ?? t('formerMember');
}
