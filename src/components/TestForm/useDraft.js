import {withId} from 'domain/index';
import {useDatabase} from 'hooks/useDatabase';
import {useCallback, useRef, useState} from 'react';
import {newId} from 'services/ids';
import {LockedError} from 'services/records/edits';
import {saveDraft} from 'services/records/testing';

/**
 * Holds a draft and stores every edit at once. Edits that come while a write
 * is under way go together in the next one. An untouched draft is not stored.
 */
export function useDraft(start) {
  const db = useDatabase();
  const [draft, setDraft] = useState(start.report);
  const [failure, setFailure] = useState(null);
  const latest = useRef(start.report);
  const stored = useRef(start.stored ? start.report : null);
  const writes = useRef(Promise.resolve());
  const closed = useRef(false);

  const store = useCallback(async () => {
    const wanted = latest.current;
    try {
      await saveDraft(db, wanted);
      stored.current = wanted;
    } catch (error) {
      if (!(error instanceof LockedError)) {
        throw error;
      }
      // Another phone has completed it meanwhile. What is typed here becomes a draft of its own.
      latest.current = withId(latest.current, newId());
      setDraft(latest.current);
      await store();
    }
  }, [db]);

  /** Resolves with whether the latest edit is stored. */
  const save = useCallback(() => {
    writes.current = writes.current.then(async () => {
      try {
        if (latest.current !== stored.current && !closed.current) {
          await store();
        }
        setFailure(null);
        return true;
      } catch (error) {
        setFailure(error.message);
        return false;
      }
    });
    return writes.current;
  }, [store]);

  /** Takes a function from the draft to the edited one, or the fields to set. */
  const edit = useCallback(
    change => {
      latest.current =
        typeof change === 'function'
          ? change(latest.current)
          : {...latest.current, ...change};
      setDraft(latest.current);
      save();
    },
    [save],
  );

  /** Runs the write that completes or discards the draft; no autosave follows it. */
  const finish = useCallback(async write => {
    await writes.current;
    closed.current = true;
    closed.current = await write();
    return closed.current;
  }, []);

  const touched = start.stored || draft !== start.report;
  const isClosed = () => closed.current;
  return {draft, touched, failure, edit, save, finish, isClosed};
}
