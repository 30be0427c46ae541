// The words that both the app and the server use.
export * from './labels.js';
export * from './printed.js';
export * from './refusals.js';
export * from './terms.js';
