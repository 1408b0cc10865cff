export * from './failedWrites.js';
export * from './versions.js';
export * from './writes.js';
