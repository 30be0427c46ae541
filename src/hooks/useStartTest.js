import {useNavigation} from '@react-navigation/native';
import {formatReportTitle} from 'localization/reportTitle';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {newId} from 'services/ids';
import {ask} from 'services/prompts';
import {findDraft, readTestStart} from 'services/records/reports/testing';
import {useOneAtATime} from './useOneAtATime';
import {readAhead} from './useRead';
import {useWrite} from './useWrite';

const words = strings.report.draftExists;

const askAboutDraft = draft =>
  ask({...words, body: words.body(formatReportTitle(draft))});

/**
 * Gives a function that opens the test form for `{deviceId}`, for a retest if
 * the device failed lately or `retest` is set, or for a correction of the report
 * that `corrects` names. If that work has a draft already, it offers the draft.
 */
export function useStartTest({replace = false} = {}) {
  const navigation = useNavigation();
  const write = useWrite();

  const open = params =>
    navigation[replace ? 'replace' : 'navigate'](ROUTES.testForm, params);

  return useOneAtATime(start =>
    write(async db => {
      const fresh = {...start, reportId: newId()};
      const [draft] = await Promise.all([
        findDraft(db, start),
        readAhead(db, readTestStart, fresh),
      ]);
      const choice = draft ? await askAboutDraft(draft) : 'new';
      if (choice === 'new') {
        open(fresh);
      } else if (choice === 'draft') {
        const stored = {deviceId: draft.deviceId, reportId: draft.id};
        await readAhead(db, readTestStart, stored);
        open(stored);
      }
    }),
  );
}
