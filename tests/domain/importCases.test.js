import assert from 'node:assert/strict';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import pick from 'lodash/pick.js';
import {newFolder, removeFolder, runCommand} from '../support/serverProcess.js';

const CASES = fileURLToPath(new URL('cases/import', import.meta.url));

for (const name of readdirSync(CASES).filter(it => !it.endsWith('.json'))) {
  test(`check-import gives the known answer for ${name}`, async () => {
    const expected = JSON.parse(
      readFileSync(`${CASES}/${name.replace(/\w+$/, 'expected.json')}`),
    );
    const {code, stdout} = await runCommand([
      'check-import',
      `${CASES}/${name}`,
    ]);
    assert.equal(code, 0);
    const answer = JSON.parse(stdout);
    const actual = {
      ...answer,
      problemRows: answer.problems.map(({row}) => row),
      warningRows: answer.warnings.map(({row}) => row),
      devices: answer.devices.map((device, place) =>
        pick(device, Object.keys(expected.devices[place] ?? {})),
      ),
    };
    assert.deepEqual(pick(actual, Object.keys(expected)), expected);
  });
}

test('check-import names the flag that answers a question', async t => {
  const folder = newFolder();
  t.after(() => removeFolder(folder));
  const file = `${folder}/list.csv`;
  writeFileSync(
    file,
    'Who,Serial,Type,Size,Due,Route\nAcme,1,RP,10,03/04/2027,West',
  );
  const asked = await runCommand(['check-import', file]);
  assert.equal(asked.code, 1);
  assert.match(
    asked.stderr,
    /--column customer=HEADING.*“03\/04\/2027” \(row 2\).*--date-order.*--size-unit/s,
  );
  const {stdout} = await runCommand([
    ...['check-import', file, '--column', 'customer=who'],
    ...['--date-order', 'mdy', '--size-unit', 'inch', '--to-notes', 'route'],
  ]);
  assert.deepEqual(
    pick(JSON.parse(stdout).devices[0], [
      'customer',
      'sizeMm',
      'nextDue',
      'notes',
    ]),
    {
      customer: 'Acme',
      sizeMm: 250,
      nextDue: '2027-03-04',
      notes: 'Route: West',
    },
  );
});

test('check-import takes the meaning of a word or a short date as a flag', async t => {
  const folder = newFolder();
  t.after(() => removeFolder(folder));
  const file = `${folder}/list.csv`;
  writeFileSync(
    file,
    'Customer,Serial,Type,Result,Due\nAcme,1,Unit 7X,Faild,Jun-30',
  );
  const {stdout} = await runCommand([
    ...['check-import', file, '--short-dates', 'year'],
    ...['--type-word', 'unit 7x=rpz', '--result-word', 'Faild=fail'],
  ]);
  const [{type, lastResult, nextDue}] = JSON.parse(stdout).devices;
  assert.deepEqual([type, lastResult, nextDue], ['RPZ', 'fail', '2030-06-01']);
  const refused = await runCommand([
    'check-import',
    file,
    '--type-word',
    'a=b',
  ]);
  assert.match(refused.stderr, /--type-word: "b" is not one of: RPZ, DC/);
});
