import strings from 'localization/strings';
import {useState} from 'react';
import {saveFile} from 'services/files';
import {tell} from 'services/prompts';
import {useDatabase} from './useDatabase';

/** Gives a function that saves what `makeText(db)` makes as a file, and whether it is at work. */
export function useSaveFile() {
  const db = useDatabase();
  const [busy, setBusy] = useState(false);
  async function save(name, type, makeText) {
    setBusy(true);
    try {
      await saveFile({name, type, text: await makeText(db)});
    } catch (error) {
      tell(strings.notSaved, error.message);
    }
    setBusy(false);
  }
  return [save, busy];
}
