// Import and export of spreadsheets. Apart from domain/index.js, so that only
// those who read or write a file load its libraries.
export {matchColumns} from './columns/match.js';
export {COLUMNS} from './columns/table.js';
export {deviceExport} from './export/devices.js';
export {dueListExport} from './export/dueList.js';
export {reportExport} from './export/reports.js';
export {checkFileSize, MAX_ROWS} from './files/limits.js';
export {readTables} from './files/tables.js';
export {NOTHING_STORED} from './plan/plan.js';
export {previewImport} from './preview.js';
export {headings} from './wording.js';
export {MEANINGS, toWordKey} from './cells/words.js';
