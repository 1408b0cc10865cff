import { useTranslation } from 'react-i18next';

import { requestConfirmation, showErrorToast, showToast } from '../../../hooks';
import { useOperation } from '../../../services';

// Erasing or passing on years of records takes longer than the default timeout.
const TIMEOUT_MS = 120_000;

/**
 * Runs `operation` after a confirmation, and reports the outcome in a toast. The texts are under
 * `members:confirmations.<operation>`. `run(input, textValues)` resolves to whether it succeeded.
 */
export function useConfirmedOperation(operation) {
  const { t } = useTranslation('members');
  const { run: runOperation, isPending } = useOperation(operation, { timeoutMs: TIMEOUT_MS });

  async function run(input, textValues) {
    const getText = (name) => t(`confirmations.${operation}.${name}`, textValues);
    const isConfirmed = await requestConfirmation({
      title: getText('title'),
      message: getText('message'),
      confirmLabel: getText('confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await runOperation(input);
      showToast({ message: getText('done') });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  return { run, isPending };
}
