import { draftIdsSchema, idSchema, isDraftPending } from '@kinpurse/domain';
import * as v from 'valibot';
import { createOperationError, defineOperation } from '../../../shared/index.js';
import { requireOwnDrafts, setDraftStatus } from './draftStore.js';
import { writeShoppingItems, writeTransactions } from './writeRecords.js';

const defineDraftOperation = (definition) =>
  defineOperation({ functionName: 'assistant', access: 'member', ...definition });

/** Writes the records and the statuses in one transaction. Confirming again changes nothing. */
async function applyDrafts(context, drafts) {
  const unconfirmedDrafts = drafts.filter(({ status }) => status !== 'confirmed');
  for (const draft of unconfirmedDrafts) {
    if (!isDraftPending(draft, context.now)) {
      throw createOperationError(
        'failed-precondition',
        draft.status === 'discarded' ? 'assistant.draftDiscarded' : 'assistant.draftExpired',
      );
    }
    setDraftStatus(context, draft, 'confirmed');
  }
  await writeTransactions(
    context,
    unconfirmedDrafts.filter(({ kind }) => kind === 'transaction'),
  );
  await writeShoppingItems(
    context,
    unconfirmedDrafts.filter(({ kind }) => kind === 'shopping_item'),
  );
  return { confirmedCount: unconfirmedDrafts.length };
}

/** `payload`, if given, replaces the drafted one with the member's edits. */
export const confirmDraft = defineDraftOperation({
  inputSchema: v.object({ draftId: idSchema, payload: v.optional(v.looseObject({})) }),
  async handle(context, { draftId, payload }) {
    const [draft] = await requireOwnDrafts(context, [draftId]);
    return applyDrafts(context, [{ ...draft, payload: payload ?? draft.payload }]);
  },
});

/** Confirms all of `draftIds` as drafted, or none. */
export const confirmDrafts = defineDraftOperation({
  inputSchema: draftIdsSchema,
  handle: async (context, { draftIds }) =>
    applyDrafts(context, await requireOwnDrafts(context, draftIds)),
});

export const discardDrafts = defineDraftOperation({
  inputSchema: draftIdsSchema,
  async handle(context, { draftIds }) {
    const drafts = await requireOwnDrafts(context, draftIds);
    if (drafts.some(({ status }) => status === 'confirmed'))
      throw createOperationError('failed-precondition', 'assistant.draftConfirmed');
    const pendingDrafts = drafts.filter(({ status }) => status === 'pending');
    for (const draft of pendingDrafts) setDraftStatus(context, draft, 'discarded');
    return { discardedCount: pendingDrafts.length };
  },
});
