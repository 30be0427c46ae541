import {useNavigation} from '@react-navigation/native';
import {yieldToUi} from 'domain/index';
import {useDatabase} from 'hooks/useDatabase';
import strings from 'localization/strings';
import {useCallback, useEffect, useRef, useState} from 'react';
import {openDraft} from 'services/records/reports/openDraft';

/**
 * Edits the form's draft, and stores every edit. Edits that come while a write
 * is under way go together in the next one. An untouched draft is not stored.
 * `news` says what another phone has done to the draft since it was opened.
 */
export function useDraft(form, start) {
  const db = useDatabase();
  const navigation = useNavigation();
  const [failure, setFailure] = useState(null);
  const [news, setNews] = useState(null);
  const writes = useRef(Promise.resolve());
  const closed = useRef(false);

  const [record] = useState(() => {
    const getDraft = () => form.getState().draft;
    function replaceDraft(draft, kind) {
      // The form's own Discard is no news.
      if (closed.current) {
        return;
      }
      form.set({draft});
      setNews(strings.sync.draftNews[kind]);
      navigation.setParams({reportId: draft.id});
    }
    return openDraft(db, {getDraft, replaceDraft}, start.stored);
  });

  useEffect(() => record.follow(error => setFailure(error.message)), [record]);

  const store = useCallback(
    options => {
      writes.current = writes.current
        .then(yieldToUi)
        .then(() => closed.current || record.save(options))
        .then(
          () => null,
          error => error.message,
        )
        .then(message => {
          setFailure(message);
          return message === null;
        });
      return writes.current;
    },
    [record],
  );

  /** Resolves with whether the draft is stored as the form shows it. */
  const save = useCallback(() => store({evenUnchanged: true}), [store]);

  /** Takes a function from the draft to the edited one, or the fields to set. */
  const edit = useCallback(
    change => {
      const {draft} = form.getState();
      form.set({
        draft:
          typeof change === 'function' ? change(draft) : {...draft, ...change},
      });
      store();
    },
    [form, store],
  );

  /**
   * Runs the write that completes or discards the draft; no autosave follows it.
   * It does nothing if the draft is no longer the one that the tester `agreed` to.
   */
  const finish = useCallback(
    async (write, agreed = form.getState().draft) => {
      await writes.current;
      if (agreed !== form.getState().draft) {
        return false;
      }
      closed.current = true;
      closed.current = await write();
      return closed.current;
    },
    [form],
  );

  const isClosed = () => closed.current;
  return {failure, news, edit, save, finish, isClosed};
}
