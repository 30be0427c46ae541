import cloneDeep from 'lodash/cloneDeep.js';
import get from 'lodash/get.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import set from 'lodash/set.js';
import {describeReport} from '../print/description.js';
import {buildHeader, underNamedAuthority} from '../schemas/header.js';
import {findCertDate} from '../testing/calibration.js';
import {getBasis, previewReport} from './completion.js';
import {listDetails} from './details.js';
import {listOutdatedSources} from './history.js';

/** A correction as today's records would fill it in. Its limits and licence go by the type and authority that it names. */
function fillInAfresh(draft, current) {
  const {header} = draft.frozen;
  const named = underNamedAuthority(header, current);
  const predecessor = {serial: header.device.replacedSerial};
  const basis = getBasis({...draft, frozen: {header}}, named);
  const gauge = current.gauges.find(({id}) => id === basis.gauge?.id);
  return {
    ...draft,
    gaugeCertDate:
      (gauge && findCertDate(gauge, draft.testDate)) ?? draft.gaugeCertDate,
    frozen: {
      ...basis,
      header: {
        ...buildHeader({...current, predecessor}),
        tester: buildHeader(named).tester,
      },
    },
  };
}

const compareDetails = (own, fresh) =>
  listDetails()
    .map(it => ({...it, reported: it.format(own), today: it.format(fresh)}))
    .filter(({reported, today}) => reported !== today);

const withBasis = (draft, current) => ({
  ...draft,
  frozen: getBasis(draft, current),
});

/** The details in which a correction differs from the `current` records, each with its text as `reported` and `today`. */
export const listDifferences = (draft, current) =>
  compareDetails(withBasis(draft, current), fillInAfresh(draft, current));

/** Whether a part of the header is of another record now, as after a move. Older reports kept no ids. */
function isMoved({part}, draft, fresh) {
  const [was, now] = [draft, fresh].map(each => part && get(each, part));
  return was && now ? Boolean(was.id) && was.id !== now.id : was !== now;
}

/** Takes each difference that is `chosen` by its label, and each that an edit since `before`, or another detail, brings about. */
function takeDifferences(draft, before, current, chosen) {
  const earlier = fillInAfresh(draft, before);
  // An edit of a new owner or site says nothing of the one in the report.
  const isTaken = it =>
    chosen.includes(it.label) ||
    (it.today !== it.format(earlier) && !isMoved(it, draft, earlier));
  return listDetails().reduce((soFar, {label}) => {
    const found = listDifferences(soFar, current).find(
      it => it.label === label,
    );
    return found && isTaken(found) ? take(soFar, found, current) : soFar;
  }, draft);
}

function take(draft, detail, current) {
  const fresh = fillInAfresh(draft, current);
  const paths = isMoved(detail, draft, fresh) ? [detail.part] : detail.paths;
  return paths
    .filter(path => get(fresh, path) !== undefined)
    .reduce(
      (taken, path) => set(taken, path, get(fresh, path)),
      omit(cloneDeep(draft), paths),
    );
}

/** A correction with today's details of these labels. */
export const withTodaysDetails = (draft, chosen, current) =>
  takeDifferences(draft, current, current, chosen);

/** All that would change if a correction took every difference. Another authority also brings its limits and licence. */
export function listChangesToToday(draft, current) {
  const chosen = listDifferences(draft, current).map(it => it.label);
  const updated = withTodaysDetails(draft, chosen, current);
  return compareDetails(withBasis(draft, current), withBasis(updated, current));
}

/** A correction with what one edit changed, given the records `before` and `after` it. */
export const withRecordEdit = (draft, before, after) =>
  takeDifferences(draft, before, after, []);

function describeFacts(report) {
  const frozen = omit(report.frozen, ['replacesNumber', 'due', 'locale']);
  const description = describeReport({...report, frozen});
  return pick(description, ['letterhead', 'warnings', 'tables', 'sections']);
}

/** Whether a correction would print only what the report that it replaces does. */
export function changesNothing(draft, current, today) {
  const {history, tester} = current;
  const report = history.findTest(draft.replacesId)?.report;
  return (
    Boolean(report) &&
    (report.signatureId ?? null) === (tester.signatureId ?? null) &&
    listOutdatedSources(history, report).length === 0 &&
    isEqual(
      describeFacts(report),
      describeFacts(previewReport(draft, current, today)),
    )
  );
}
