import { useRef } from 'react';

import { showErrorToast } from '../context/toastStore';

/**
 * Wraps the async `action` that closes a form. Calls are ignored while it runs and after it
 * succeeds, because the form stays tappable during its exit animation. It can run again after it
 * resolves to `false`, or rejects, which shows a toast.
 */
export function useSingleRun(action) {
  const isLockedRef = useRef(false);
  return async (...parameters) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    try {
      isLockedRef.current = (await action(...parameters)) !== false;
    } catch (error) {
      isLockedRef.current = false;
      showErrorToast(error);
    }
  };
}
