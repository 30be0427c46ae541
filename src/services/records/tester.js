import {testerSchema} from 'domain/index';
import {edit} from './edits';
import {readRecord} from './reads';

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
