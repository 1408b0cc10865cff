export * from './budgetHistory.js';
export * from './budgetInput.js';
export * from './budgetProposals.js';
export * from './budgetStatus.js';
