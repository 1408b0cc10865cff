export * from './invites.js';
export * from './memberCap.js';
export * from './plans.js';
export * from './subscriptions.js';
