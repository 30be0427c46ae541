import assert from 'node:assert/strict';

// What testers have done that no sync may undo. Every entry is a text that is
// typed once, so the model needs to know nothing of how records merge.

const TEXT = /\btext \d+\b|"[2-4]\.\d\d"/g;

const listTexts = value => JSON.stringify(value ?? '').match(TEXT) ?? [];

const PARENT_FIELDS = ['customerId', 'siteId', 'deviceId'];

export class Model {
  #count = 0;
  /** The texts that no tester who saw them has typed over or deleted, each with its record's id. */
  #kept = new Map();
  /** By phone, every text that it has held. */
  #seen = [new Set(), new Set(), new Set()];
  /** By id, every text that was typed in the record, and every record that was put under it. */
  #typedIn = new Map();
  #children = new Map();
  #deletions = [];
  #completed = [];

  newText = () => `text ${++this.#count}`;

  newReading = () => (2 + ++this.#count / 100).toFixed(2);

  noteSeen(place, records) {
    listTexts(records).forEach(text => this.#seen[place].add(text));
  }

  /** The tester made `after` of `before`. What is in `kept` may be lost only to one who saw it. */
  noteEdit(place, before, after, kept) {
    const add = (map, key, items) =>
      map.set(key, [...(map.get(key) ?? []), ...items]);
    const [old, now] = [before, after].map(listTexts);
    old
      .filter(text => !now.includes(text))
      .forEach(text => this.#kept.delete(text));
    listTexts(kept)
      .filter(text => !old.includes(text))
      .forEach(text => this.#kept.set(text, after.status ? null : after.id));
    add(this.#typedIn, after.id, now);
    PARENT_FIELDS.forEach(field =>
      add(this.#children, after[field], [after.id]),
    );
    this.noteSeen(place, after);
    if (after.status === 'complete') {
      this.#completed.push(after);
    }
  }

  noteDeletion(place, record) {
    listTexts(record).forEach(text => this.#kept.delete(text));
    this.#deletions.push({id: record.id, seen: new Set(this.#seen[place])});
  }

  #listTypedUnder(id) {
    const below = [...new Set(this.#children.get(id))].flatMap(it =>
      this.#listTypedUnder(it),
    );
    return [...(this.#typedIn.get(id) ?? []), ...below];
  }

  /** Takes the records that are not deleted, once every phone has synced. */
  judge(records) {
    const ids = new Set(records.map(record => record.id));
    const byId = reports => Object.fromEntries(reports.map(it => [it.id, it]));
    assert.deepEqual(
      byId(records.filter(it => it.status === 'complete')),
      byId(JSON.parse(JSON.stringify(this.#completed))),
    );
    const texts = new Set(listTexts(records));
    for (const [text, id] of this.#kept) {
      // A later deletion beats an edit, but never one of a draft.
      const wasDeleted = this.#deletions.some(it => it.id === id);
      assert.ok(texts.has(text) || wasDeleted, `${text} was lost unseen`);
    }
    for (const {id, seen} of this.#deletions.filter(it => ids.has(it.id))) {
      const hasNewWork = this.#listTypedUnder(id).some(text => !seen.has(text));
      assert.ok(hasNewWork, `${id} was deleted, and came back`);
    }
    for (const record of records) {
      for (const field of [...PARENT_FIELDS, 'replacesId']) {
        assert.ok(!record[field] || ids.has(record[field]), `${field} is gone`);
      }
    }
  }
}
