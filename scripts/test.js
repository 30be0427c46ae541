import {existsSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {ensurePrograms} from './programs.js';
import {setUp} from './setUp.js';
import {succeeds} from './shell.js';

const folder = mkdtempSync(path.join(tmpdir(), 'backflow-results-'));
const results = path.join(folder, 'results');

const nodeTests = folders => ({
  run: () =>
    succeeds('node', [
      '--import=./tests/support/aliases.js',
      '--test',
      ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
      ...['--test-reporter=tap', `--test-reporter-destination=${results}`],
      ...folders,
    ]),
  count: tap =>
    ['pass', 'fail'].map(word =>
      Number(new RegExp(`^# ${word} (\\d+)`, 'm').exec(tap)[1]),
    ),
});

const STAGES = [
  {run: () => succeeds('npm', ['run', 'lint'])},
  nodeTests(['tests/domain/', 'tests/services/', 'tests/server/']),
  {
    run: () => succeeds('npx', ['jest', '--json', `--outputFile=${results}`]),
    count(json) {
      const {numPassedTests, numFailedTests} = JSON.parse(json);
      return [numPassedTests, numFailedTests];
    },
  },
  {
    run: () =>
      succeeds('npx', ['playwright', 'test', '--reporter=list,json'], {
        PLAYWRIGHT_JSON_OUTPUT_FILE: results,
      }),
    count(json) {
      const {expected, unexpected} = JSON.parse(json).stats;
      return [expected, unexpected];
    },
  },
  nodeTests(['tests/phone/']),
];

setUp();
ensurePrograms('chromium', 'postgresql', 'poppler-utils');

let passed = 0;
let failed = 0;
for (const {run, count} of STAGES) {
  rmSync(results, {force: true});
  const succeeded = run();
  const [good, bad] = existsSync(results)
    ? count(readFileSync(results, 'utf8'))
    : [0, 0];
  passed += good;
  // A stage that broke with no failed test, as lint does, still counts as one.
  failed += succeeded ? bad : Math.max(bad, 1);
}
rmSync(folder, {recursive: true});

console.log(`\n${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
