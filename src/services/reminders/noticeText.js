import {
  daysUntil,
  formatDay,
  formatDevice,
  formatGauge,
  joinParts,
} from 'domain/index';
import strings from 'localization/strings';
import keyBy from 'lodash/keyBy';
import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import {forAll} from 'services/database/sql';
import {readListed} from 'services/records/devices';
import {readRecords} from 'services/records/reads';

const words = strings.notices;

const countOf = groups => sumBy(groups, 'count');
const ofKind = (groups, kind) => groups.filter(group => group.kind === kind);

function aboutOne({day, groups: [{kind, dueOn, firstId}]}, records) {
  const record = records[firstId];
  const title = words.one(kind, daysUntil(dueOn, day));
  return kind === 'test'
    ? {
        title,
        body: words.device(
          formatDevice(record),
          record.customer.name,
          formatDay(dueOn),
        ),
        opens: {deviceId: firstId},
      }
    : {
        title,
        body: words.gauge(formatGauge(record), formatDay(dueOn)),
        opens: {},
      };
}

function aboutMany({day, groups}) {
  const tests = ofKind(groups, 'test');
  const dueBy = max(tests.map(({dueOn}) => dueOn));
  const count = test => countOf(tests.filter(({dueOn}) => test(dueOn)));
  const counts = {
    overdue: count(dueOn => dueOn < day),
    today: count(dueOn => dueOn === day),
    later: count(dueOn => dueOn > day),
    gauges: countOf(ofKind(groups, 'gauge')),
  };
  return {
    title: words.many(countOf(tests), counts.gauges),
    body: words.breakdown(counts, dueBy && formatDay(dueBy)),
    opens: {dueBy},
  };
}

/** Gives planned notices their `title`, `body`, and what a tap `opens`. */
export async function wordNotices(db, notices) {
  const named = notices.filter(({groups}) => countOf(groups) === 1);
  const ids = named.map(({groups}) => groups[0].firstId);
  const found = await Promise.all([
    readRecords(db, 'gauge'),
    ...forAll('SELECT id FROM devices WHERE id IN (?)', ids).map(query =>
      readListed(db, ...query),
    ),
  ]);
  const records = keyBy(found.flat(), 'id');
  return notices.map((notice, place) => {
    // During a first sync, a device can be here before its site is.
    const canName = named.includes(notice) && records[notice.groups[0].firstId];
    const text = canName ? aboutOne(notice, records) : aboutMany(notice);
    const isLast = place === notices.length - 1;
    return {
      ...notice,
      ...text,
      body: joinParts([text.body, isLast && words.openApp], ' '),
    };
  });
}
