export * from './versions.js';
export * from './writes.js';
