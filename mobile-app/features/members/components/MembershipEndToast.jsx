import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../hooks';
import { useSession, useWorkspace } from '../../../services';

/** Says why the app has returned to onboarding after a removal or the household's deletion. */
export function MembershipEndToast() {
  const { t } = useTranslation('members');
  const hasNoWorkspace = useSession().status === 'noWorkspace';
  const householdName = useWorkspace()?.name;
  const previousNameRef = useRef(householdName);

  useEffect(() => {
    if (hasNoWorkspace && previousNameRef.current) {
      showToast({ tone: 'info', message: t('ended', { household: previousNameRef.current }) });
    }
    previousNameRef.current = householdName;
  }, [hasNoWorkspace, householdName, t]);

  return null;
}
