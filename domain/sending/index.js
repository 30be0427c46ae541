export * from './addressees.js';
export * from './copies.js';
export * from './delivery.js';
export * from './emails.js';
export * from './filing.js';
export * from './items.js';
export * from './portal.js';
