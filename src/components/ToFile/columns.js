import {REPORT_COLUMNS} from 'containers/ReportRow/reportColumns';
import strings from 'localization/strings';
import OwedPills from './OwedPills';

export const makeColumns = authority => [
  ...REPORT_COLUMNS,
  {
    title: strings.columns.deadline,
    flex: 1.8,
    cell: report => <OwedPills report={report} authority={authority} />,
  },
];
