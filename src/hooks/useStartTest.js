import {useNavigation} from '@react-navigation/native';
import {formatReportTitle} from 'localization/reportTitle';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {newId} from 'services/ids';
import {ask} from 'services/prompts';
import {
  findDraft,
  readCurrent,
  readTestStart,
} from 'services/records/reports/testing';
import {readKeptId} from 'services/storage/merges';
import {useOneAtATime} from './useOneAtATime';
import {readAhead} from './useRead';
import {useWrite} from './useWrite';

const words = strings.report.draftExists;

const askAboutDraft = draft =>
  ask({...words, body: words.body(formatReportTitle(draft))});

const readFormAhead = (db, params) =>
  Promise.all([
    readAhead(db, readTestStart, params),
    readAhead(db, readCurrent, params.deviceId),
  ]);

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

  return useOneAtATime(({deviceId, ...work}) =>
    write(async db => {
      const start = {...work, deviceId: await readKeptId(db, deviceId)};
      const fresh = {...start, reportId: newId()};
      const [draft] = await Promise.all([
        findDraft(db, start),
        readFormAhead(db, fresh),
      ]);
      const choice = draft ? await askAboutDraft(draft) : 'new';
      if (choice === 'new') {
        open(fresh);
      } else if (choice === 'draft') {
        const stored = {deviceId: start.deviceId, reportId: draft.id};
        await readFormAhead(db, stored);
        open(stored);
      }
    }),
  );
}
