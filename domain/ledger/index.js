export * from './accounts.js';
export * from './balances.js';
export * from './categorySuggestions.js';
export * from './foldText.js';
export * from './totals.js';
export * from './transactionInput.js';
export * from './transactionRows.js';
