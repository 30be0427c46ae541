import {
  toRecordKey,
  listParents,
  RECORD_FORMAT,
  serializeVersion,
  TYPE_NAMES,
} from '../../domain/index.js';
import {
  checkChanges,
  pageJson,
  pull,
  push,
} from '../../server/sync/exchange.js';

/** The stand-in: it keeps records by id, and returns those newer than `since`. */
class MemoryStore {
  lastStamp = 0;
  #versions = new Map();
  #lost = [];

  constructor(accountId) {
    this.accountId = accountId;
  }

  #find = refs =>
    refs.flatMap(
      ({type, id}) => this.#versions.get(toRecordKey(type, id)) ?? [],
    );

  #findChildren = ([{type, id}]) =>
    [...this.#versions.values()].filter(
      ({version}) =>
        version.type === type && listParents(version)[0]?.id === id,
    );

  readVersions = async (refs, column) =>
    (column ? this.#findChildren(refs) : this.#find(refs)).map(
      ({version, stamp}) => ({...version, stamp}),
    );

  readStates = async refs =>
    this.#find(refs).map(({version: {type, record, deleted}}) => ({
      type,
      id: record.id,
      deleted,
    }));

  readLost = async () =>
    this.#lost.map(({type, record, changeId}) => ({
      type,
      id: record.id,
      changeId,
    }));

  hasChildren = async ({id}) =>
    [...this.#versions.values()].some(
      ({version}) =>
        !version.deleted && listParents(version).some(it => it.id === id),
    );

  readAfter = async (since, limit) =>
    [...this.#versions.values()]
      .filter(({stamp}) => stamp > since)
      .sort((one, other) => one.stamp - other.stamp)
      .slice(0, limit)
      .map(({stamp, version}) => ({
        ...serializeVersion(version),
        type: version.type,
        stamp,
      }));

  async write(versions, lost) {
    for (const version of versions) {
      this.#versions.set(toRecordKey(version.type, version.record.id), {
        version,
        stamp: ++this.lastStamp,
      });
    }
    this.#lost.push(...lost);
  }
}

export function memoryAccount(id) {
  const store = new MemoryStore(id);
  return {
    account: {id},
    push: async (changes, {since = 0, from = 'phone'} = {}) =>
      push(store, {
        checked: await checkChanges(changes, {
          accountId: id,
          format: RECORD_FORMAT,
        }),
        since,
        installationId: from,
      }),
    pull: async (since = 0) =>
      JSON.parse(pageJson(await pull(store, {since, types: TYPE_NAMES}))),
  };
}
