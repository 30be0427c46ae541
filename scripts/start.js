import {setUp} from './setUp.js';

setUp();
await import('../server/cli.js');
