export * from './transactionTable.js';
