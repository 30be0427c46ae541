export * from './clock.js';
export * from './fields.js';
export * from './protocol.js';
export * from './reconcile.js';
