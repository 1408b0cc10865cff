import { showErrorToast } from '../../../hooks';
import { useOperation } from '../../../services';
import { ASSISTANT_CALL_OPTIONS } from '../services/assistantCallOptions';

/** Like `useOperation`, but `run` resolves to whether it succeeded, after passing a failure to `onError`. */
export function useAssistantOperation(operation, { onError = showErrorToast } = {}) {
  const { run, ...state } = useOperation(operation, ASSISTANT_CALL_OPTIONS);

  async function runOperation(input) {
    try {
      await run(input);
      return true;
    } catch (error) {
      onError?.(error);
      return false;
    }
  }

  return { ...state, run: runOperation };
}
