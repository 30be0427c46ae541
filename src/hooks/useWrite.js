import strings from 'localization/strings';
import {useCallback} from 'react';
import {tell} from 'services/prompts';
import {useDatabase} from './useDatabase';

/**
 * Gives a function that runs `write(db, ...args)` and resolves with whether it
 * worked. A failure is shown with its cause.
 */
export function useWrite() {
  const db = useDatabase();
  return useCallback(
    async (write, ...args) => {
      try {
        await write(db, ...args);
        return true;
      } catch (error) {
        await tell(strings.notSaved, error.message);
        return false;
      }
    },
    [db],
  );
}
