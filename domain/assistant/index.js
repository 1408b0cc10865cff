export * from './drafts.js';
export * from './insightFacts.js';
export * from './quota.js';
export * from './reportQuery.js';
export * from './reports.js';
export * from './requestSchemas.js';
