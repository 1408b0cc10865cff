import { router } from 'expo-router';
import { useState } from 'react';

import { AppText, Stack } from '../../../components';
import { useAvailability } from '../hooks/useAvailability';
import { RequestField } from './chat/RequestField';

const LOW_REMAINING_COUNT = 5;

export function AssistantBar() {
  const [text, setText] = useState('');
  const { isAvailable, remainingCount, statusText } = useAvailability();
  return (
    <Stack gap={6}>
      <RequestField value={text} onChange={setText} onSent={() => router.navigate('/assistant')} />
      {(!isAvailable || remainingCount <= LOW_REMAINING_COUNT) && (
        <AppText variant="caption" tone="muted" align="center">
          {statusText}
        </AppText>
      )}
    </Stack>
  );
}
