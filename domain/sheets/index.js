// Import and export of spreadsheets. Apart from domain/index.js, so that only
// those who read or write a file load its libraries.
export * from './columns.js';
export * from './exporting.js';
export {NOTHING_STORED} from './plan.js';
export * from './preview.js';
export * from './table.js';
export * from './wording.js';
