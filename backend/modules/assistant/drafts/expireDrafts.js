import { DRAFT_LIFETIME_MS } from '@kinpurse/domain';
import { runStoreTransaction } from '../../../shared/index.js';

const PAGE_SIZE = 400;

/** Expires stale pending drafts, and reduces every stale draft to a tombstone without its text. */
export async function expireDrafts({ firestore, services }) {
  const query = firestore
    .collectionGroup('aiDrafts')
    .where('deleted', '==', false)
    .where('createdAt', '<=', services.getCurrentTime() - DRAFT_LIFETIME_MS)
    .select('status')
    .limit(PAGE_SIZE);

  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const snapshots = page.docs;
    await runStoreTransaction(firestore, (store) => {
      for (const snapshot of snapshots) {
        const statusChange = snapshot.get('status') === 'pending' && { status: 'expired' };
        store.updateDocument(snapshot.ref.path, {
          ...statusChange,
          payload: null,
          requestText: null,
          deleted: true,
        });
      }
    });
  }
}
