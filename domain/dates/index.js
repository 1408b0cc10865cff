export * from './calendar.js';
export * from './ordering.js';
