export * from './dueDates.js';
export * from './nextDue.js';
export * from './notices.js';
export * from './reminders.js';
export * from './wording.js';
