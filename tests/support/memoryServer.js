import {keyOf, RECORD_TYPES} from '../../domain/index.js';
import {checkChanges, pullJson, push} from '../../server/sync/exchange.js';

/** The stand-in: it keeps records by id, and returns those newer than `since`. */
class MemoryStore {
  lastStamp = 0;
  #versions = new Map();
  #lost = [];

  constructor(accountId) {
    this.accountId = accountId;
  }

  #find = refs =>
    refs.flatMap(({type, id}) => this.#versions.get(keyOf(type, id)) ?? []);

  readVersions = async refs => this.#find(refs).map(({version}) => version);

  readStates = async refs =>
    this.#find(refs).map(({version: {type, record, deleted}}) => ({
      type,
      id: record.id,
      deleted,
    }));

  readSetAside = async () =>
    this.#lost.map(({type, record, changeId}) => ({
      type,
      id: record.id,
      changeId,
    }));

  hasChildren = async ({id}) =>
    [...this.#versions.values()].some(
      ({version: {type, record, deleted}}) =>
        !deleted &&
        Object.keys(RECORD_TYPES[type].parents).some(
          field => record[field] === id,
        ),
    );

  readAfter = async (since, limit) =>
    [...this.#versions.values()]
      .filter(({stamp}) => stamp > since)
      .sort((one, other) => one.stamp - other.stamp)
      .slice(0, limit)
      .map(({stamp, version}) => ({
        ...version,
        stamp,
        body: JSON.stringify(version.record),
      }));

  async write(versions, lost) {
    for (const version of versions) {
      this.#versions.set(keyOf(version.type, version.record.id), {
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
    push: (changes, {since = 0, from = 'phone'} = {}) =>
      push(store, {checked: checkChanges(changes, id), since, source: from}),
    pull: async (since = 0) => JSON.parse(await pullJson(store, since)),
  };
}
