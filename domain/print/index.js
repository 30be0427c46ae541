export * from './description.js';
export * from './html.js';
export * from './text.js';
