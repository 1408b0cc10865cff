export * from './compareText.js';
export * from './groupItems.js';
export * from './sumValues.js';
