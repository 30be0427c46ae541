export * from './completion.js';
export * from './drafts.js';
