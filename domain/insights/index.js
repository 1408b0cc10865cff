export * from './categoryShares.js';
export * from './categorySpikes.js';
export * from './recurringCharges.js';
