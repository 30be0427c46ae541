import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {newCorrection} from 'domain/index';
import {readDescription} from 'services/records/reports/descriptions';
import {readRecord, readRecords} from 'services/storage/reads';
import {
  readSignature,
  saveSignature,
  updateTester,
} from 'services/records/settings/tester';
import {completeDraft, readCurrent} from 'services/records/reports/testing';
import {openPhone, openPhoneDatabase, storeWorld} from '../support/phone.js';
import {aSignature} from '../support/printSamples.js';
import {aChange, aDraft, aReport} from '../support/samples.js';
import {serve} from '../support/server.js';

const [FIRST, SECOND] = [3, 5].map(loops => aSignature(loops).path);

async function complete(db, draft) {
  return (await completeDraft(db, draft, await readCurrent(db, draft.deviceId)))
    .id;
}

const readInk = async (db, reportId) =>
  (await readDescription(db, reportId)).certification.signaturePath;

test('a signature is stored once, and drawing or removing one changes no completed report', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const ids = [];
  const addReport = async () => ids.push(await complete(db, aDraft(world)));
  await addReport();
  await saveSignature(db, FIRST);
  await addReport();
  await addReport();
  await saveSignature(db, SECOND);
  await addReport();
  await updateTester(db, {signatureId: null});
  await addReport();
  assert.deepEqual(await Promise.all(ids.map(id => readInk(db, id))), [
    null,
    FIRST,
    FIRST,
    SECOND,
    null,
  ]);
  assert.equal((await readRecords(db, 'signature')).length, 2);
  assert.ok(!JSON.stringify(await readRecords(db, 'report')).includes(FIRST));
});

test('a correction is signed afresh, and the report that it replaces keeps its signature', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  await saveSignature(db, FIRST);
  const id = await complete(db, aDraft(world));
  await saveSignature(db, SECOND);
  const report = await readRecord(db, 'report', id);
  const correction = await complete(
    db,
    newCorrection({id: randomUUID(), report}),
  );
  assert.deepEqual(
    [await readInk(db, id), await readInk(db, correction)],
    [FIRST, SECOND],
  );
});

test('a signature that was drawn with no signal reaches another phone, and never changes', async t => {
  const server = await serve(t);
  const {session, push} = await server.signUp();
  const [a, b] = await Promise.all(
    ['a', 'b'].map(name => openPhone(session, name, {baseURL: server.url})),
  );
  const world = await storeWorld(a.db);
  await saveSignature(a.db, FIRST);
  const id = await complete(a.db, aDraft(world));
  await a.sync();
  const signature = await readSignature(a.db);
  const forged = {...signature, path: SECOND};
  const later = {updatedAt: Date.now() + 1000};
  await push([aChange('signature', forged, later)]);
  await push([aChange('signature', signature, {...later, deleted: true})]);
  await b.sync();
  assert.equal(await readInk(b.db, id), FIRST);
  assert.deepEqual(await readSignature(b.db), signature);
});

test('the server takes neither a report nor a tester ahead of the signature that it names', async t => {
  const server = await serve(t);
  const {session, push} = await server.signUp();
  const phone = await openPhone(session, 'a', {baseURL: server.url});
  const world = await storeWorld(phone.db);
  await phone.sync();
  const signature = aSignature();
  const tester = {...world.tester, signatureId: signature.id};
  const signed = [
    aChange('tester', tester, {updatedAt: Date.now() + 1000}),
    aChange('report', aReport({...world, tester})),
  ];
  const listTaken = async changes =>
    (await push(changes)).results.map(it => it.status === 200);
  assert.deepEqual(await listTaken(signed), [false, false]);
  assert.deepEqual(
    await listTaken([aChange('signature', signature), ...signed]),
    [true, true, true],
  );
});
