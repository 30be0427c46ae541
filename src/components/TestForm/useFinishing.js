import {useNavigation} from '@react-navigation/native';
import {terms} from 'domain/index';
import {useDatabase} from 'hooks/useDatabase';
import {useLeaveGuard} from 'hooks/useLeaveGuard';
import {useOneAtATime} from 'hooks/useOneAtATime';
import {readAhead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {confirm} from 'services/prompts';
import {removeRecord} from 'services/records/removal';
import {readReportView} from 'services/records/reports';
import {completeDraft} from 'services/records/testing';

const words = strings.test;

/** What the tester is asked about, once, before the report is locked. */
function doubtsOf({result, warnings}, {name, licenceNo}) {
  return [
    result === 'fail' && {tone: 'fail', text: words.resultIsFail},
    ...warnings.map(code => ({tone: 'caution', text: terms.warnings[code]})),
    !(name && licenceNo) && {tone: 'caution', text: words.testerMissing},
  ].filter(Boolean);
}

/** The three ways out of the form: 'complete', 'saveDraft' and 'discard'. */
export function useFinishing(form, {failure, save, finish, isClosed}) {
  const navigation = useNavigation();
  const db = useDatabase();
  const today = useToday();
  const write = useWrite();
  const leave = useLeaveGuard(Boolean(failure));
  const draftId = () => form.getState().draft.id;

  async function showReport() {
    await readAhead(db, readReportView, draftId(), today);
    leave(() => navigation.replace(ROUTES.report, {reportId: draftId()}));
  }

  const ways = {
    async complete() {
      const {draft, current, review, basis} = form.getState();
      const points = doubtsOf(review, basis.header.tester);
      const agreed =
        points.length === 0 ||
        (await confirm({...words.confirmComplete, points}));
      if (
        agreed &&
        (await finish(() => write(completeDraft, draft, current)))
      ) {
        await showReport();
      }
    },
    async saveDraft() {
      if (await save()) {
        await showReport();
      }
    },
    async discard() {
      if (
        (await confirm(strings.removal.confirm.report)) &&
        (await finish(() => write(removeRecord, 'report', draftId())))
      ) {
        leave(navigation.goBack);
      }
    },
  };
  return useOneAtATime(way => isClosed() || ways[way]());
}
