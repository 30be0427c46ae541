import assert from 'node:assert/strict';
import {readFileSync, writeFileSync} from 'node:fs';
import {after, before, test} from 'node:test';
import {newFolder, removeFolder} from '../support/serverProcess.js';
import {makeCalls} from './hermes/calls.js';
import {CHECKS} from './hermes/checks.js';
import {HERMES, makeBundle, run} from './tools.js';

const folder = newFolder();
const bundle = `${folder}/domain.js`;

// The default profile lowers the syntax that this older VM cannot parse.
before(() =>
  makeBundle(
    'android',
    'tests/phone/hermes/entry.js',
    bundle,
    '--unstable-transform-profile',
    'default',
  ),
);
after(() => removeFolder(folder));

async function answerOnHermes(json) {
  const script = `${folder}/check.js`;
  writeFileSync(
    script,
    `var CALLS = JSON.parse(${JSON.stringify(json)});\n${readFileSync(bundle)}`,
  );
  const answers = JSON.parse((await run(HERMES, '-w', '-O0', script)).stdout);
  assert.ifError(answers.failure);
  return answers;
}

const loadPdf = () => import('../../domain/print/pdf/index.js');

const answerOnNode = async json =>
  JSON.parse(await makeCalls(JSON.parse(json), loadPdf));

for (const [title, check] of Object.entries(CHECKS)) {
  const {calls, zone = 'UTC', read = answer => answer} = check;

  test(`Hermes agrees with Node on ${title}`, async () => {
    assert.ok(calls.length > 0);
    process.env.TZ = zone;
    const json = JSON.stringify(calls);
    assert.deepEqual(
      (await answerOnHermes(json)).map(read),
      (await answerOnNode(json)).map(read),
    );
  });
}
