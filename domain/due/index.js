export * from './contact.js';
export * from './dueDates.js';
export * from './nextDue.js';
export * from './notices.js';
export * from './notifications.js';
export * from './reminders.js';
export * from './rounds.js';
export * from './wording.js';
