export * from './householdExport.js';
export * from './transactionTable.js';
