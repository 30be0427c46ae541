import {existsSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {availableParallelism, tmpdir} from 'node:os';
import path from 'node:path';
import {ensurePrograms} from './programs.js';
import {setUp} from './setUp.js';
import {runAndCapture} from './shell.js';

// Each stage keeps about two cores busy.
const STAGES_AT_ONCE = Math.max(1, Math.floor(availableParallelism() / 2));

// The app's tests read the real clock, so they run in a zone where it is about noon.
const hoursPastNoon = new Date().getUTCHours() - 12;
const AT_NOON = {TZ: `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`};

const nodeTests = (folders, ...options) => ({
  run: results =>
    runAndCapture('node', [
      '--test',
      '--test-concurrency=2',
      ...options,
      ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
      ...['--test-reporter=tap', `--test-reporter-destination=${results}`],
      ...folders,
    ]),
  count: tap =>
    ['pass', 'fail'].map(word =>
      Number(new RegExp(`^# ${word} (\\d+)`, 'm').exec(tap)[1]),
    ),
});

/** The longest come first, so that the last two end together. */
const STAGES = {
  browser: {
    run: results =>
      runAndCapture(
        'npx',
        ['playwright', 'test', '--workers=2', '--reporter=list,json'],
        {...AT_NOON, PLAYWRIGHT_JSON_OUTPUT_FILE: results},
      ),
    count(json) {
      const {expected, unexpected} = JSON.parse(json).stats;
      return [expected, unexpected];
    },
  },
  app: {
    run: results =>
      runAndCapture(
        'npx',
        ['jest', '--maxWorkers=2', '--json', `--outputFile=${results}`],
        AT_NOON,
      ),
    count(json) {
      const {numPassedTests, numFailedTests} = JSON.parse(json);
      return [numPassedTests, numFailedTests];
    },
  },
  // These often wait for a process, a disk or a socket.
  server: nodeTests(['tests/server/', 'tests/domain/'], '--test-concurrency=3'),
  // In turn, so that the second bundle finds the first one's cache.
  phone: nodeTests(['tests/phone/'], '--test-concurrency=1'),
  // The aliases double the time that a file takes to load.
  services: nodeTests(
    ['tests/services/'],
    '--import=./tests/support/aliases.js',
  ),
  lint: {run: () => runAndCapture('npm', ['run', 'lint'])},
};

setUp();
ensurePrograms('chromium', 'postgresql', 'poppler-utils');

const folder = mkdtempSync(path.join(tmpdir(), 'backflow-results-'));
const waiting = Object.entries(STAGES);
let passed = 0;
let failed = 0;

async function runStage([name, {run, count}]) {
  console.log(`Started: ${name}`);
  const startedAt = Date.now();
  const results = path.join(folder, name);
  const {succeeded, output} = await run(results);
  const [good, bad] = existsSync(results)
    ? count(readFileSync(results, 'utf8'))
    : [0, 0];
  passed += good;
  // A stage that broke with no failed test, as lint does, still counts as one.
  failed += succeeded ? bad : Math.max(bad, 1);
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(
    `${output}\n${succeeded ? 'Done' : 'FAILED'}: ${name}, in ${seconds} s`,
  );
}

await Promise.all(
  Array.from({length: STAGES_AT_ONCE}, async () => {
    while (waiting.length > 0) {
      await runStage(waiting.shift());
    }
  }),
);
rmSync(folder, {recursive: true});

console.log(`\n${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
