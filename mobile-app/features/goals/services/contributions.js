import { showErrorToast, showToast } from '../../../hooks';
import { i18n } from '../../../i18n';
import { commitWrites, createId } from '../../../services';

const writeContribution = (id, data) =>
  commitWrites([{ collectionName: 'goalContributions', id, data }]);

export function addContribution({ goalId, amountMinor, date }, id = createId()) {
  return writeContribution(id, { goalId, amountMinor, date });
}

export async function removeContribution(contribution) {
  await writeContribution(contribution.id, { ...contribution, deleted: true });
  // A tombstone is final, so Undo writes a copy. One id makes a double tap write one copy.
  const restoredId = createId();
  showToast({
    message: i18n.t('goals:history.removed'),
    action: {
      label: i18n.t('common:actions.undo'),
      onPress: () => addContribution(contribution, restoredId).catch(showErrorToast),
    },
  });
}
