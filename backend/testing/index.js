export { assertRejectsWithReason } from './assertRejectsWithReason.js';
export { createTestBackend } from './createTestBackend.js';
export { createTestHousehold } from './createTestHousehold.js';
