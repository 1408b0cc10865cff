import {
  getWorkspaceCollectionPath,
  getWorkspaceDocumentPath,
  goalInputSchema,
  idSchema,
} from '@kinpurse/domain';
import * as v from 'valibot';
import { createOperationError, defineOperation } from '../../shared/index.js';

const saveGoal = defineOperation({
  access: 'member',
  inputSchema: goalInputSchema,
  async handle({ store, workspaceId, today, now }, { goalId, ...fields }) {
    const path = getWorkspaceDocumentPath(workspaceId, 'goals', goalId);
    const storedGoal = await store.getDocument(path);
    if (storedGoal?.deleted) throw createOperationError('not-found', 'operation.notFound');
    if (fields.deadline && fields.deadline !== storedGoal?.deadline && fields.deadline < today) {
      throw createOperationError('invalid-argument', 'goals.deadlinePassed');
    }
    if (storedGoal && storedGoal.currency !== fields.currency) {
      // Another device may hold unsent contributions in the stored currency.
      throw createOperationError('failed-precondition', 'goals.currencyFixed');
    }
    store.setDocument(path, { startDate: today, createdAt: now, ...storedGoal, ...fields });
    return { goalId };
  },
});

const deleteGoal = defineOperation({
  access: 'member',
  inputSchema: v.object({ goalId: idSchema }),
  async handle({ store, workspaceId }, { goalId }) {
    const path = getWorkspaceDocumentPath(workspaceId, 'goals', goalId);
    await store.requireDocument(path);
    const contributionCount = await store.countDocuments(
      getWorkspaceCollectionPath(workspaceId, 'goalContributions'),
      (query) => query.where('goalId', '==', goalId).limit(1),
    );
    if (contributionCount > 0) {
      throw createOperationError('failed-precondition', 'goals.hasContributions');
    }
    store.deleteDocument(path);
    return { goalId };
  },
});

export const operations = { saveGoal, deleteGoal };
