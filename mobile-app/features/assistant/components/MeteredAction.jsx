import { AppText, Button, Notice, Stack } from '../../../components';
import { getErrorMessage } from '../../../hooks';
import { useAssistantOperation } from '../hooks/useAssistantOperation';
import { useAvailability } from '../hooks/useAvailability';

/** A button that spends a quota unit on `operation`, with what is left and any failure beside it. */
export function MeteredAction({ operation, input, ...buttonProps }) {
  const { isAvailable, statusText } = useAvailability();
  const { run, isPending, error } = useAssistantOperation(operation, { onError: null });
  return (
    <Stack gap="sm">
      {error && <Notice role="alert" message={getErrorMessage(error)} />}
      <Button
        size="small"
        variant="secondary"
        isLoading={isPending}
        disabled={!isAvailable}
        onPress={() => run(input)}
        {...buttonProps}
      />
      <AppText variant="caption" tone="muted" align="center">
        {statusText}
      </AppText>
    </Stack>
  );
}
