export * from './drafts.js';
export * from './reportQuery.js';
