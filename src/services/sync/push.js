import {PUSH_SIZE, versionJson} from 'domain/index';
import {TABLES} from 'services/records/tables';
import {storeAnswers} from './answers';
import {checkAnswer, linkStatements} from './link';
import {OUTBOX} from './unsent';

// Well under the server's limit in bytes, whatever the alphabet.
const MAX_CHARACTERS = 2e6;

/** The next unsent rows after `last`, in order, each with its record as stored. */
async function readBatch(db, last) {
  const groups = await db.select(
    `SELECT position, min(type) AS type FROM unsent
    WHERE position BETWEEN ${last.position} AND ${OUTBOX - 1} GROUP BY position`,
  );
  const batch = [];
  for (const {position, type} of groups) {
    if (batch.length < PUSH_SIZE) {
      const rows = await db.select(
        `SELECT position, type, u.id, r.updatedAt, r.changeId, r.deleted, r.body
        FROM unsent u CROSS JOIN ${TABLES[type].name} r ON r.id = u.id
        WHERE position = ${position} AND u.id > ? ORDER BY u.id LIMIT ${PUSH_SIZE - batch.length}`,
        [position === last.position ? last.id : ''],
      );
      batch.push(...rows);
    }
  }
  let size = 0;
  return batch.filter(row => (size += row.body.length) < MAX_CHARACTERS);
}

/** Pushes every unsent record once, those that were refused before too. */
export async function pushAll({db, api, link}) {
  let batch = await readBatch(db, {position: 0, id: ''});
  while (batch.length > 0) {
    const sent = batch;
    const json = `{"changes":[${sent.map(versionJson).join(',')}]}`;
    const [answer, next] = await Promise.all([
      api.push(link.cursor, json),
      readBatch(db, sent[sent.length - 1]),
    ]);
    await checkAnswer(db, link, answer);
    link.cursor = answer.cursor ?? link.cursor;
    await storeAnswers(db, sent, answer.results, linkStatements(link));
    batch = next;
  }
}
