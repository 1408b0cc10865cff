import { endBudget, saveBudgets } from './budgetOperations.js';

export const operations = { saveBudgets, endBudget };
