import sortBy from 'lodash/sortBy.js';
import {breathe} from '../slices.js';
import {readEntries} from './entries.js';
import {planImport} from './plan.js';

/** `readEntries` and `planImport` as one step, with every problem in row order. */
export async function previewImport(table, choices, stored, context) {
  const half = start => ({
    ...context,
    onProgress: done => context.onProgress?.(start + done / 2),
  });
  await breathe();
  const {entries, problems, ...reading} = await readEntries(
    table,
    choices,
    half(0),
  );
  const plan = await planImport(entries, stored, half(0.5));
  return {
    ...reading,
    ...plan,
    problems: sortBy([...problems, ...plan.problems], 'row'),
  };
}
