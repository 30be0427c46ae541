export * from './completion.js';
export * from './corrections.js';
export * from './drafts.js';
export * from './history.js';
export * from './historyDescription.js';
export * from './links.js';
export * from './siteRound.js';
export * from './trends.js';
