import {useNavigation} from '@react-navigation/native';
import {describeDoubt} from 'common/Doubt/Doubt';
import {
  changesNothing,
  doubtTestDate,
  formatDay,
  hasLostOverride,
  listChangesToToday,
  terms,
  withDoubtAnswered,
  withTodaysDetails,
} from 'domain/index';
import {useClockWarning} from 'hooks/useClockWarning';
import {useDatabase} from 'hooks/useDatabase';
import {useLeaveGuard} from 'hooks/useLeaveGuard';
import {useOneAtATime} from 'hooks/useOneAtATime';
import {readAhead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {newId} from 'services/ids';
import {ask, confirm} from 'services/prompts';
import {removeRecord} from 'services/records/entry/removal';
import {readReportView} from 'services/records/reports/reports';
import {completeDraft} from 'services/records/reports/testing';
import {syncRequested} from 'store/sync/slice';
import {describeDifference} from '../components/CorrectionCard';
import {
  describeTestsSince,
  getCorrectionWarning,
  getDeviceWarning,
} from '../components/HistoryBanner';
import {getOfferedCertDate} from '../gaugeState';
import {getEntry, getPressureName} from '../readingState';

const words = strings.test;

const lacksRepairs = ({draft, basis}) =>
  basis.before && draft.repairs.trim() === '';

/** What the tester is told, once, before the report is locked. */
function listPoints(state, today, clockWarning) {
  const {draft, review, basis} = state;
  const {name, licenceNo} = basis.header.tester;
  const daysAgo = doubtTestDate(draft, today);
  const certified = basis.gauge && getOfferedCertDate(state, today);
  const cautions = [
    getCorrectionWarning(state),
    getDeviceWarning(state),
    changesNothing(draft, state.current, today) && words.correction.unchanged,
    ...describeTestsSince(state),
    clockWarning,
    daysAgo && words.oldTest(formatDay(draft.testDate), daysAgo),
    !draft.replacesId &&
      certified &&
      certified !== draft.gaugeCertDate &&
      words.otherCert(formatDay(certified), formatDay(draft.gaugeCertDate)),
    ...review.warnings.map(code => terms.warnings[code]),
    hasLostOverride(draft, review) &&
      words.overrideLost(terms.results[review.result]),
    review.result === 'pass' &&
      draft.properlyInstalled === false &&
      words.passNotInstalled,
    lacksRepairs(state) && words.noRepairs,
    !(name && licenceNo) && words.testerMissing,
  ];
  return [
    ...(review.result === 'fail'
      ? [{tone: 'fail', text: words.resultIsFail}]
      : []),
    ...cautions.filter(Boolean).map(text => ({tone: 'caution', text})),
  ];
}

/** Resolves with the tester's answer to the doubt about this field, or nothing if they go back. */
function askAboutDoubt(state, field) {
  const {text} = getEntry(state, field);
  const {question, choices} = describeDoubt(
    text,
    state.review.doubts[field].suggestion,
  );
  return ask({
    title: question,
    body: strings.doubt.typed(
      getPressureName(field),
      `${text.trim()} ${state.draft.unit}`,
    ),
    choices: [...choices, {label: words.confirmComplete.cancel}],
  });
}

/** The three ways out of the form: 'complete', 'saveDraft' and 'discard'. */
export function useFinishing(
  form,
  flow,
  {failure, edit, save, finish, isClosed},
) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const db = useDatabase();
  const today = useToday();
  const clockWarning = useClockWarning();
  const write = useWrite();
  const leave = useLeaveGuard(Boolean(failure));

  async function showReport(reportId) {
    Keyboard.dismiss();
    await readAhead(db, readReportView, reportId, today);
    leave(() => navigation.replace(ROUTES.report, {reportId}));
  }

  async function lock(state) {
    const {draft, current} = state;
    const reportId = newId();
    const points = listPoints(state, today, clockWarning);
    if (
      points.length > 0 &&
      !(await confirm({...words.confirmComplete, points}))
    ) {
      if (lacksRepairs(state)) {
        flow.show('repairs');
      }
    } else if (
      await finish(() => write(completeDraft, draft, current, reportId), draft)
    ) {
      await showReport(reportId);
    }
  }

  async function settleDifferences(state) {
    const differences = listChangesToToday(state.draft, state.current);
    const points = differences.map(describeDifference);
    const answer =
      points.length > 0 ? await ask({...words.correction.ask, points}) : 'keep';
    if (answer === 'take') {
      const chosen = differences.map(it => it.label);
      edit(draft => withTodaysDetails(draft, chosen, state.current));
      return complete();
    }
    return answer ? lock(state) : flow.show('differences');
  }

  async function complete() {
    const state = form.getState();
    const [problem] = Object.keys(state.review.problems);
    const [doubted] = Object.keys(state.review.doubts);
    if (problem) {
      form.set({blocked: true});
      return flow.show(problem);
    }
    if (!doubted) {
      return state.draft.replacesId ? settleDifferences(state) : lock(state);
    }
    const answer = await askAboutDoubt(state, doubted);
    if (!answer) {
      return flow.show(doubted);
    }
    edit(draft => withDoubtAnswered(draft, doubted, answer));
    return complete();
  }

  async function saveDraft() {
    if (await save()) {
      dispatch(syncRequested());
      await showReport(form.getState().draft.id);
    }
  }

  async function discard() {
    const {draft} = form.getState();
    if (
      (await confirm(strings.removal.confirm.report)) &&
      (await finish(() => write(removeRecord, 'report', draft.id), draft))
    ) {
      leave(navigation.goBack);
    }
  }

  const ways = {complete, saveDraft, discard};
  return useOneAtATime(way => isClosed() || ways[way]());
}
