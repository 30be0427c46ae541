import {
  areInConflict,
  areNotesTooLong,
  combineRecords,
  formatSiteInFull,
  listParents,
  pairDuplicates,
  toLocalDay,
} from 'domain/index';
import strings from 'localization/strings';
import {newId} from 'services/ids';
import {planHandOver} from 'services/records/due/bookingEdits';
import {listOpenVisits} from 'services/records/due/bookings';
import {edit} from 'services/storage/edits';
import {readRecord, readRecords} from 'services/storage/reads';
import {readDueQuestion, withChosenDue} from './mergedDue';

/** The fields that can hold only one value, so that the tester chooses where two differ. */
const CHOSEN_FIELDS = {
  customer: ['name', 'contactName', 'address'],
  site: `customerId label address city region postcode authorityId accountNo
    contactName contactPhone contactEmail`.split(/\s+/),
  device:
    `siteId type typeName serial make model sizeMm locationDesc hazard installDate
    meterNo accountNo bypass protects authorityRef intervalMonths`.split(/\s+/),
};

const CHILDREN = {
  customer: {type: 'site', field: 'customerId'},
  site: {type: 'device', field: 'siteId'},
};

/** By id, the names of the customers, sites and authorities that some records name. */
async function readParentNames(db, type, records) {
  const parents = await Promise.all(
    records
      .flatMap(record => listParents({type, record}))
      .map(parent => readRecord(db, parent.type, parent.id)),
  );
  return new Map(
    parents.filter(Boolean).map(it => [it.id, it.name ?? formatSiteInFull(it)]),
  );
}

async function readStep(db, type, {kept, other}, chosen) {
  const questions = [
    ...CHOSEN_FIELDS[type].map(field => ({
      field,
      kept: kept[field],
      other: other[field],
      answer: 'kept',
    })),
    ...(type === 'device' ? [await readDueQuestion(db, kept, other)] : []),
  ].map(it => ({...it, answer: chosen[it.field] ?? it.answer}));
  const asked = questions.filter(it => areInConflict(it.kept, it.other));
  const taken = asked.filter(it => it.answer === 'other').map(it => it.field);
  const record = combineRecords(type, kept, other, taken);
  const due = questions.find(it => it.field === 'nextDue');
  return {
    type,
    kept,
    other,
    questions: asked,
    names: await readParentNames(db, type, [kept, other]),
    record: due ? await withChosenDue(db, record, {kept, other}, due) : record,
    nextDue: due?.[due.answer],
    apart: Boolean(chosen.apart),
  };
}

/** A step for the pair, and then for each pair of duplicates under it. */
async function readSteps(db, type, pair, choices) {
  const step = await readStep(db, type, pair, choices[pair.other.id] ?? {});
  const below = CHILDREN[type];
  if (!below || step.apart) {
    return [step];
  }
  const children = await Promise.all(
    [pair.kept, pair.other].map(({id}) =>
      readRecords(db, below.type, `AND ${below.field} = ? ORDER BY +id`, [id]),
    ),
  );
  const further = await Promise.all(
    pairDuplicates(below.type, ...children).map(({kept, other}) =>
      readSteps(
        db,
        below.type,
        {kept, other: {...other, [below.field]: pair.kept.id}},
        choices,
      ),
    ),
  );
  const merged = further.filter(([first]) => !first.apart);
  const childCount = children.flat().length - merged.length;
  return [{...step, childCount}, ...further.flat()];
}

/**
 * What merging `otherId` into `keptId` would do, as steps, or null if either is gone. `choices`
 * has, by the id of a step's other record, 'kept' or 'other' for a field, and `apart` to merge neither.
 */
export async function previewMerge(db, {type, keptId, otherId, choices = {}}) {
  const [kept, other] = await Promise.all(
    [keptId, otherId].map(id => readRecord(db, type, id)),
  );
  return kept && other && keptId !== otherId
    ? readSteps(db, type, {kept, other}, choices)
    : null;
}

/** The edits that keep the booked visits of a merge's records as they are. */
async function planVisits(db, steps) {
  const [{type, kept, other, record}] = steps;
  if (type === 'device') {
    const moved = [kept, other].find(it => it.siteId !== record.siteId);
    return moved ? planHandOver(db, moved.id, record) : [];
  }
  // A booking of 0.2.0 names no devices until it is saved, and would take in the other site's.
  const siteIds = steps
    .filter(step => step.type === 'site')
    .flatMap(step => [step.kept.id, step.other.id]);
  const visits = await listOpenVisits(
    db,
    'siteId',
    siteIds,
    toLocalDay(new Date()),
  );
  return visits
    .flatMap(visit => visit.bookings)
    .map(booking => ({type: 'booking', record: booking}));
}

/** Makes all of a merge in one write. What lies under the merged records follows by itself. */
export const saveMerge = (db, request) =>
  edit(db, async () => {
    const steps = (await previewMerge(db, request))?.filter(it => !it.apart);
    if (!steps) {
      throw new Error(strings.merge.gone);
    }
    if (steps.some(({type, record}) => areNotesTooLong(type, record))) {
      throw new Error(strings.merge.notesTooLong);
    }
    const edits = steps.flatMap(({type, record, other}) => [
      {type, record: {...record, mergeId: newId()}},
      {type, record: {...other, mergedInto: record.id}, deleted: true},
    ]);
    return [...edits, ...(await planVisits(db, steps))];
  });
