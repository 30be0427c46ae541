export * from './completion.js';
export * from './drafts.js';
export * from './header.js';
export * from './history.js';
