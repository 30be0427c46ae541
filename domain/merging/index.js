export * from './combine.js';
export * from './likeness.js';
export * from './links.js';
