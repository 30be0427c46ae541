import {breathe, withId} from 'domain/index';
import {useDatabase} from 'hooks/useDatabase';
import {useCallback, useRef, useState} from 'react';
import {newId} from 'services/ids';
import {LockedError} from 'services/records/edits';
import {saveDraft} from 'services/records/testing';

/**
 * Edits the form's draft, and stores every edit. Edits that come while a write
 * is under way go together in the next one. An untouched draft is not stored.
 */
export function useDraft(form, start) {
  const db = useDatabase();
  const [failure, setFailure] = useState(null);
  const stored = useRef(start.stored ? start.report : null);
  const writes = useRef(Promise.resolve());
  const closed = useRef(false);

  const store = useCallback(async () => {
    const {draft} = form.getState();
    if (draft === stored.current || closed.current) {
      return;
    }
    try {
      await saveDraft(db, draft);
      stored.current = draft;
    } catch (error) {
      if (!(error instanceof LockedError)) {
        throw error;
      }
      // Another phone has completed it meanwhile. What is typed here becomes a draft of its own.
      form.set({draft: withId(form.getState().draft, newId())});
      await store();
    }
  }, [db, form]);

  /** Resolves with whether the latest edit is stored. The screen is drawn first. */
  const save = useCallback(() => {
    writes.current = writes.current
      .then(breathe)
      .then(store)
      .then(
        () => null,
        error => error.message,
      )
      .then(message => {
        setFailure(message);
        return message === null;
      });
    return writes.current;
  }, [store]);

  /** Takes a function from the draft to the edited one, or the fields to set. */
  const edit = useCallback(
    change => {
      const {draft} = form.getState();
      form.set({
        draft:
          typeof change === 'function' ? change(draft) : {...draft, ...change},
      });
      save();
    },
    [form, save],
  );

  /** Runs the write that completes or discards the draft; no autosave follows it. */
  const finish = useCallback(async write => {
    await writes.current;
    closed.current = true;
    closed.current = await write();
    return closed.current;
  }, []);

  const isClosed = () => closed.current;
  return {failure, edit, save, finish, isClosed};
}
