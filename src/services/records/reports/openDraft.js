import {applyChanges, isLocked, listChangedFields} from 'domain/index';
import intersection from 'lodash/intersection';
import {newId} from 'services/ids';
import {edit} from 'services/storage/edits';
import {readRecord} from 'services/storage/reads';
import {readCompletion} from './twins';

const listChanged = (before, after) =>
  listChangedFields('report', before, after);

const withId = (draft, id) => ({draftId: draft.id, ...draft, id});

/**
 * Keeps the draft in an open form and its stored record in step, whatever sync
 * brings. `form` has `getDraft()` and `replaceDraft(draft, news)`, where `news` is
 * 'updated', or says why the draft is now a record of its own: 'split',
 * 'completed' or 'discarded'.
 */
export function openDraft(db, form, isStored) {
  /** The record as it was last read or written, and the form's draft at that time. */
  let base = isStored ? form.getDraft() : null;
  let saved = base;

  function replace(draft, news) {
    saved = saved === form.getDraft() ? draft : saved;
    form.replaceDraft(draft, news);
  }

  function split(news) {
    replace(withId(form.getDraft(), newId()), news);
    base = null;
  }

  function takeIn(stored) {
    const draft = form.getDraft();
    const theirs = listChanged(base, stored);
    const clashing = intersection(
      theirs,
      listChanged(base, draft),
      listChanged(stored, draft),
    );
    if (clashing.length > 0) {
      split('split');
    } else if (theirs.length > 0) {
      replace(
        applyChanges('report', {base, edited: draft, latest: stored}),
        'updated',
      );
      base = stored;
    }
  }

  async function catchUp() {
    const stored = base && (await readRecord(db, 'report', base.id));
    if (stored && !isLocked('report', stored)) {
      takeIn(stored);
    } else if (base) {
      split((await readCompletion(db, base.id)) ? 'completed' : 'discarded');
    }
  }

  return {
    /** Stores the form's draft. It is marked as `typing`, for those who would react too often. */
    async save({evenUnchanged = false} = {}) {
      let draft;
      const [version] = await edit(
        db,
        async () => {
          await catchUp();
          draft = form.getDraft();
          return draft === saved && !evenUnchanged
            ? []
            : [{type: 'report', record: draft}];
        },
        {ofDraft: true, typing: true},
      );
      saved = draft;
      base = version ? JSON.parse(JSON.stringify(version.record)) : base;
    },

    /** Follows the writes of sync, until the function that it returns is called. */
    follow: onError =>
      db.subscribe(({ofDraft, unseen, moved = []}) => {
        const move = moved.find(({from}) => from === base?.id);
        if (move) {
          base = withId(base, move.to);
          replace(withId(form.getDraft(), move.to), 'split');
        } else if (!ofDraft && !unseen) {
          db.exclusively(catchUp).catch(onError);
        }
      }),
  };
}
