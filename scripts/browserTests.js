import {ensurePrograms} from './programs.js';
import {setUp} from './setUp.js';
import {mustRun} from './shell.js';

setUp();
ensurePrograms('chromium', 'poppler-utils');
mustRun('npx', ['playwright', 'test', ...process.argv.slice(2)]);
