export * from './checkout.js';
export * from './itemChanges.js';
export * from './itemSuggestions.js';
export * from './parseShoppingText.js';
export * from './planAdditions.js';
export * from './shoppingSchemas.js';
