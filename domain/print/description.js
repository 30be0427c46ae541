import {isInspected} from '../devices.js';
import {formatDevice, joinParts} from '../naming.js';
import {getReportKind} from '../report/drafts.js';
import {EMPTY_HISTORY, getReportState} from '../report/history.js';
import {describeHistory} from '../report/historyDescription.js';
import {getReportWording, printed} from '../wording/index.js';
import {describeReadings} from './readings.js';
import {describeLetterhead, describeSections} from './sections.js';

/** An inspection may have no unit to go by. */
export const choosePaper = (unit, locale) =>
  (unit ? unit === 'psi' : locale === 'en-US') ? 'Letter' : 'A4';

/** What tells one report from another in a file's name, a subject or a summary. */
function describeIdentity(report) {
  const {site, device} = report.frozen.header;
  return {
    kind: getReportKind(report),
    corrects: report.frozen.replacesNumber,
    address: site.address || site.label,
    serial: device.serial,
    device: joinParts([formatDevice(device), device.locationDesc], ' · '),
    day: report.testDate,
  };
}

function describeCertification(report, signature) {
  const {signatureId, frozen} = report;
  const {name} = frozen.header.tester;
  const day = getReportWording(report).formatDay(frozen.completedOn);
  return {
    statement: printed.statement(name, day),
    signed: signatureId ? printed.signedBy(name, day) : null,
    signaturePath: signatureId ? signature?.path : null,
  };
}

/**
 * What a completed or previewed report says, as plain text. The Report view,
 * the HTML and the PDF all draw this and add nothing of their own.
 *
 * `history` is its device's, and `signature` the record that the report names.
 * `tone` is the result's colour, which a report that no longer counts has lost.
 */
export function describeReport(
  report,
  {history = EMPTY_HISTORY, signature} = {},
) {
  const {frozen, result} = report;
  const {header} = frozen;
  const {locale, terms, formatDay} = getReportWording(report);
  const {notices, title, before, ...rows} = describeHistory(report, history);
  const state = printed.states[getReportState(history, report.id)] ?? null;
  const own = {...report, ...frozen, deviceType: header.device.type};
  const hasReadings = report.unit && !isInspected(own.deviceType);
  return {
    locale,
    title: printed.title,
    letterhead: describeLetterhead(header.tester),
    paper: choosePaper(report.unit, locale),
    number: frozen.number ?? printed.draft,
    testDate: report.testDate && formatDay(report.testDate),
    subject: `${formatDevice(header.device)} · ${header.customer.name}`,
    identity: describeIdentity(report),
    result,
    state,
    tone: state ? 'muted' : result,
    overridden: result !== frozen.computedResult,
    notices,
    warnings: frozen.warnings.map(code => terms.warnings[code]),
    tables: [before, hasReadings && {...own, title, warnings: []}]
      .filter(Boolean)
      .map(describeReadings),
    sections: describeSections(report, {
      ...rows,
      due: state ? null : frozen.due,
    }),
    certification: frozen.completedOn
      ? describeCertification(report, signature)
      : null,
  };
}
