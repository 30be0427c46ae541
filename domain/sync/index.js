export * from './clock.js';
export * from './fields.js';
export * from './merge.js';
export * from './protocol.js';
