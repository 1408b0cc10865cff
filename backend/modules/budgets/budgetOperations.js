import {
  endBudgetInputSchema,
  getBudgetId,
  getWorkspaceDocumentPath,
  saveBudgetsInputSchema,
} from '@kinpurse/domain';
import { createOperationError, defineOperation } from '../../shared/index.js';

async function writeBudgets({ store, workspaceId }, budgets) {
  const categories = await store.getDocuments(
    budgets.map(({ categoryId }) =>
      getWorkspaceDocumentPath(workspaceId, 'categories', categoryId),
    ),
  );
  if (categories.some((category) => category?.kind !== 'expense' || category.deleted)) {
    throw createOperationError('failed-precondition', 'budgets.categoryUnavailable');
  }
  for (const budget of budgets) {
    const budgetId = getBudgetId(budget.categoryId, budget.fromMonth);
    store.setDocument(getWorkspaceDocumentPath(workspaceId, 'budgets', budgetId), budget);
  }
}

/** Sets each category's limit from its `fromMonth` until its next stored change. */
export const saveBudgets = defineOperation({
  access: 'member',
  inputSchema: saveBudgetsInputSchema,
  handle: (context, { budgets }) => writeBudgets(context, budgets),
});

/** Removes a category's limit from `fromMonth` on. Earlier months keep theirs. */
export const endBudget = defineOperation({
  access: 'member',
  inputSchema: endBudgetInputSchema,
  handle: (context, input) =>
    writeBudgets(context, [
      { ...input, limitMinor: null, currency: context.workspace.baseCurrency, rollover: false },
    ]),
});
