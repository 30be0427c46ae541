export * from './delivery.js';
export * from './recipients.js';
