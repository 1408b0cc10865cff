import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { useEffect, useState } from 'react';

import { useAppForeground } from '../../../hooks';
import { callOperation, useIsOnline } from '../../../services';
import { ASSISTANT_CALL_OPTIONS } from '../services/assistantCallOptions';

/** Asks for the microphone, and returns 'pending', 'granted', 'denied' or 'unconfigured'. */
export function useVoiceAccess() {
  const isOnline = useIsOnline();
  const [permission, setPermission] = useState(null);
  const [isConfigured, setIsConfigured] = useState(true);

  useEffect(() => {
    requestRecordingPermissionsAsync().then(setPermission, () => setPermission({ granted: false }));
  }, []);

  // The user may come back from granting it in the system settings.
  useAppForeground(
    () => permission?.granted === false && getRecordingPermissionsAsync().then(setPermission),
  );

  useEffect(() => {
    if (!isOnline) return;
    // This also warms the function while the user speaks. On a failure, the request itself reports.
    callOperation('getVoiceStatus', {}, ASSISTANT_CALL_OPTIONS).then(
      ({ isAvailable }) => setIsConfigured(isAvailable),
      () => setIsConfigured(true),
    );
  }, [isOnline]);

  if (permission?.granted === false) return 'denied';
  if (!isConfigured) return 'unconfigured';
  return permission ? 'granted' : 'pending';
}
