import {formatDay, formatDevice, formatSite} from 'domain/index';
import strings from 'localization/strings';
import ReportPills from './ReportPills';

const words = strings.columns;

/** The columns that every table of completed reports starts with. Each says what the report prints. */
export const REPORT_COLUMNS = [
  {
    title: words.customer,
    sortBy: 'customer',
    flex: 2.2,
    cell: ({frozen}) => frozen.header.customer.name,
  },
  {
    title: words.site,
    sortBy: 'site',
    flex: 2,
    cell: ({frozen}) => formatSite(frozen.header.site),
  },
  {
    title: words.device,
    sortBy: 'serial',
    flex: 2.4,
    cell: ({frozen}) => formatDevice(frozen.header.device),
  },
  {
    title: words.tested,
    sortBy: 'tested',
    flex: 1.2,
    cell: report => formatDay(report.testDate),
  },
  {
    title: words.result,
    sortBy: 'result',
    flex: 1.3,
    cell: report => <ReportPills report={report} resultOnly />,
  },
];
