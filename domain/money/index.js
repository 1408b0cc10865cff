export * from './amountRange.js';
export * from './arithmetic.js';
export * from './conversion.js';
export * from './currencies.js';
export * from './formatting.js';
export * from './parseAmount.js';
export * from './parseRate.js';
export * from './rateLookup.js';
