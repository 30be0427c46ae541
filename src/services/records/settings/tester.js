import {testerSchema} from 'domain/index';
import {newId} from 'services/ids';
import {edit} from 'services/storage/edits';
import {readRecord} from 'services/storage/reads';

export const readTester = async db =>
  (await readRecord(db, 'tester', db.accountId)) ??
  testerSchema.parse({id: db.accountId});

/** Writes those of `values` that differ from `base`, or from what is stored. */
export const updateTester = (db, values, base) =>
  edit(db, async () => {
    const tester = await readTester(db);
    const before = {...tester, ...base};
    return [{type: 'tester', record: {...before, ...values}, base: before}];
  });

/** The signature that new reports get, or null. */
export const readSignature = async db =>
  readRecord(db, 'signature', (await readTester(db)).signatureId);

/** Adds a signature for new reports. The one before stays, for the reports that name it. */
export const saveSignature = (db, path) =>
  edit(db, async () => {
    const tester = await readTester(db);
    const id = newId();
    return [
      {type: 'signature', record: {id, path}},
      {type: 'tester', record: {...tester, signatureId: id}, base: tester},
    ];
  });
