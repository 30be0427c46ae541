import {toRecordKey} from '../../domain/index.js';

const keyOfRef = ({type, id}) => toRecordKey(type, id);
const keyOfVersion = ({type, record}) => toRecordKey(type, record.id);
const keyOfChange = (type, id, changeId) =>
  `${toRecordKey(type, id)}/${changeId}`;

/**
 * One push's view of an account's records: what it has read from a `store`
 * (see store.js), with what it has written on top. A ref is `{type, id}`.
 */
export class Ledger {
  #versions = new Map();
  #states = new Map();
  #written = new Map();
  #lost = new Set();
  #newlyLost = [];

  /** Whether records changed that no answer tells the phone of. */
  hasSideEffects = false;

  constructor(store) {
    this.store = store;
  }

  /** Reads at once all that most changes need, so that each costs no query. */
  async prepare(changes, selves, parents) {
    const stored = await this.load(selves);
    await this.#loadStates(parents);
    const replaced = changes.filter((change, place) => stored[place]);
    for (const {type, id, changeId} of await this.store.readLost(replaced)) {
      this.#lost.add(keyOfChange(type, id, changeId));
    }
  }

  #hold(version) {
    this.#versions.set(keyOfVersion(version), version);
    this.#states.set(
      keyOfVersion(version),
      version.deleted ? 'deleted' : 'live',
    );
  }

  async load(refs) {
    const unread = refs.filter(ref => !this.get(ref));
    (await this.store.readVersions(unread)).forEach(version =>
      this.#hold(version),
    );
    return refs.map(ref => this.get(ref));
  }

  async #loadStates(refs) {
    const unread = refs.filter(ref => !this.getState(ref));
    unread.forEach(ref => this.#states.set(keyOfRef(ref), 'missing'));
    for (const row of await this.store.readStates(unread)) {
      this.#states.set(keyOfRef(row), row.deleted ? 'deleted' : 'live');
    }
  }

  async loadState(ref) {
    await this.#loadStates([ref]);
    return this.getState(ref);
  }

  get(ref) {
    return this.#versions.get(keyOfRef(ref));
  }

  /** 'live', 'deleted' or 'missing'; undefined until it is loaded. */
  getState(ref) {
    return this.#states.get(keyOfRef(ref));
  }

  put(version) {
    this.#hold(version);
    this.#written.set(keyOfVersion(version), version);
  }

  /** Puts a version that the phone did not send. */
  putAlongside(version) {
    this.put(version);
    this.hasSideEffects = true;
  }

  /** Keeps a version that lost. It also marks its change as dealt with. */
  keepLost(version) {
    if (!this.hasLost(version)) {
      this.#lost.add(
        keyOfChange(version.type, version.record.id, version.changeId),
      );
      this.#newlyLost.push(version);
    }
  }

  hasLost({type, record, changeId}) {
    return this.#lost.has(keyOfChange(type, record.id, changeId));
  }

  async hasChildren(ref) {
    await this.save();
    return this.store.hasChildren(ref);
  }

  /** The versions of a type that have this first parent, tombstones too. */
  async loadChildren(type, parentId) {
    await this.save();
    return this.store.readVersions([{type, id: parentId}], 'parentId');
  }

  async save() {
    await this.store.write([...this.#written.values()], this.#newlyLost);
    this.#written.clear();
    this.#newlyLost = [];
  }
}
