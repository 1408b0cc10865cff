export * from './categoryStyles.js';
export * from './defaultCategories.js';
export * from './documentPaths.js';
export * from './languages.js';
