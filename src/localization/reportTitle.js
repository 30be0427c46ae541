import {formatDay, getReportKind} from 'domain/index';
import strings from './strings';

const words = strings.report;

/** A report's kind and date, such as "Retest · 5 Jan 2027". */
export const formatReportTitle = report =>
  `${words.kinds[getReportKind(report)]} · ${report.testDate ? formatDay(report.testDate) : words.noDate}`;
