export * from './goalProgress.js';
export * from './goalSchemas.js';
