export * from './importMapping.js';
export * from './importRequest.js';
