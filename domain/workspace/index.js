export * from './categoryStyles.js';
export * from './defaultCategories.js';
export * from './documentPaths.js';
export * from './languages.js';
export * from './missingRates.js';
export * from './signInSchemas.js';
export * from './workspaceSchemas.js';
