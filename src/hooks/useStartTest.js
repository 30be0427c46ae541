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

/** The parameters of a `fresh` form, which is read ahead, and any `draft` of the same work. */
async function prepareTest(db, start) {
  const fresh = {...start, reportId: newId()};
  const [draft] = await Promise.all([
    findDraft(db, start),
    readFormAhead(db, fresh),
  ]);
  return {fresh, draft};
}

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
      // Few devices are merged, so the reads do not wait to find out.
      const [keptId, prepared] = await Promise.all([
        readKeptId(db, start.deviceId),
        prepareTest(db, start),
      ]);
      const {fresh, draft} =
        keptId === start.deviceId
          ? prepared
          : await prepareTest(db, {...start, deviceId: keptId});
      const choice = draft ? await askAboutDraft(draft) : 'new';
      if (choice === 'new') {
        open(fresh);
      } else if (choice === 'draft') {
        const stored = {deviceId: keptId, reportId: draft.id};
        await readFormAhead(db, stored);
        open(stored);
      }
    }),
  );
}
