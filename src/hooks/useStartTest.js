import {useNavigation} from '@react-navigation/native';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {newId} from 'services/ids';
import {ask} from 'services/prompts';
import {findDraft, readCurrent, readTestStart} from 'services/records/testing';
import {useOneAtATime} from './useOneAtATime';
import {readAhead} from './useRead';
import {useWrite} from './useWrite';

/**
 * Gives a function that opens the test form for `{deviceId}`, with `retestOf`
 * or `corrects` where it applies. If the device has a draft, it offers that.
 */
export function useStartTest({replace = false} = {}) {
  const navigation = useNavigation();
  const write = useWrite();

  async function open(db, params) {
    await Promise.all([
      readAhead(db, readTestStart, params),
      readAhead(db, readCurrent, params.deviceId),
    ]);
    navigation[replace ? 'replace' : 'navigate'](ROUTES.testForm, params);
  }

  return useOneAtATime(start =>
    write(async db => {
      const draft = await findDraft(db, start);
      const choice = draft ? await ask(strings.test.draftExists) : 'new';
      if (choice === 'new') {
        await open(db, {...start, reportId: newId()});
      } else if (choice === 'draft') {
        await open(db, {deviceId: start.deviceId, reportId: draft.id});
      }
    }),
  );
}
