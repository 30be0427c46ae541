import {keyOf} from 'domain/index';
import {selectForAll} from 'services/database/sql';
import {versionStatements} from 'services/records/versions';
import {checkAnswer, syncStateStatements} from './syncState';
import {whileAway} from './whileAway';

/** A record with an unsent edit is left alone: its push will say which version won. */
async function storePage(db, link, changes) {
  const unsent = await selectForAll(
    db,
    'SELECT type, id FROM unsent WHERE id IN (?)',
    changes.map(change => change.record.id),
  );
  const edited = new Set(unsent.map(({type, id}) => keyOf(type, id)));
  const versions = changes.filter(
    ({type, record}) => !edited.has(keyOf(type, record.id)),
  );
  await db.batch(
    [...(await versionStatements(db, versions)), ...syncStateStatements(link)],
    {unseen: versions.length === 0},
  );
}

/** Pulls page after page, each stored with its cursor, so that it can stop anywhere. */
export async function pullAll({db, api, link, onProgress}) {
  let received = 0;
  let page = await api.pull(link.cursor);
  while (page) {
    await checkAnswer(db, link, page);
    const {changes, cursor, more} = page;
    link.cursor = cursor;
    [page] = await whileAway(more && api.pull(cursor), () =>
      db.exclusively(() => storePage(db, link, changes)),
    );
    received += changes.length;
    if (page) {
      onProgress?.(received);
    }
  }
}
