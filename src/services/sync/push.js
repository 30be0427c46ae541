import {PUSH_SIZE, versionJson} from 'domain/index';
import {jsonBody} from 'http/endpoints';
import {TABLES} from 'services/storage/tables/index';
import {storeAnswers} from './answers';
import {overlap} from './overlap';
import {checkAnswer, syncStateStatements} from 'services/storage/syncState';
import {OUTBOX} from 'services/storage/unsent';

// Well under the server's limit in bytes, whatever the alphabet.
const MAX_CHARACTERS = 2e6;

/** The first `{position, type}` in the queue from `position` on, if any. */
async function findGroup(db, position) {
  const [group] = await db.select(
    `SELECT position, type FROM unsent
    WHERE position BETWEEN ${position} AND ${OUTBOX - 1} ORDER BY position LIMIT 1`,
  );
  return group;
}

/** The next unsent rows after `last`, in order, each with its record as stored. */
async function readBatch(db, last) {
  const batch = [];
  let group = await findGroup(db, last.position);
  while (group && batch.length < PUSH_SIZE) {
    const {position, type} = group;
    const rows = await db.select(
      `SELECT position, type, u.id, r.updatedAt, r.changeId, r.deleted, r.clock, r.body
      FROM unsent u CROSS JOIN ${TABLES[type].name} r ON r.id = u.id
      WHERE position = ${position} AND u.id > ?
      ORDER BY u.id LIMIT ${PUSH_SIZE - batch.length}`,
      [position === last.position ? last.id : ''],
    );
    batch.push(...rows);
    group = await findGroup(db, position + 1);
  }
  let size = 0;
  return batch.filter(row => (size += row.body.length) < MAX_CHARACTERS);
}

async function prepareAfter(db, last) {
  const rows = await readBatch(db, last);
  return {
    rows,
    body: await jsonBody(`{"changes":[${rows.map(versionJson).join(',')}]}`),
  };
}

/** Pushes every unsent record once, those that were refused before too. True if the server said that it has nothing new. */
export async function pushAll({db, api, state}) {
  let batch = await prepareAfter(db, {position: 0, id: ''});
  let isUpToDate = false;
  let storePrevious = async () => {};
  while (batch.rows.length > 0) {
    const {rows, body} = batch;
    const [answer, next] = await overlap(api.push(state, body), async () => {
      await storePrevious();
      return prepareAfter(db, rows[rows.length - 1]);
    });
    await checkAnswer(db, state, answer);
    isUpToDate = Boolean(answer.cursor);
    state.cursor = answer.cursor ?? state.cursor;
    storePrevious = () =>
      storeAnswers(db, rows, answer.results, syncStateStatements(state));
    batch = next;
  }
  await storePrevious();
  return isUpToDate;
}
