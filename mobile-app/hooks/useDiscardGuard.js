import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { confirmDiscard } from '../context/confirmationStore';

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true.
 * @returns {() => void} `releaseGuard`: call it after a successful save, before navigating.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isReleasedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isReleasedRef.current = true;
  }, []);
}
