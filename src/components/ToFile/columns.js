import {REPORT_COLUMNS} from 'containers/ReportRow/reportColumns';
import Pill from 'common/Pill/Pill';
import strings from 'localization/strings';
import DeadlinePill from './DeadlinePill';

export const makeColumns = authority => [
  ...REPORT_COLUMNS,
  {
    title: strings.columns.deadline,
    flex: 1.8,
    cell: report =>
      report.delivery.authority === 'waiting' ? (
        <Pill
          icon="clock-outline"
          label={strings.filing.states.authority.waiting}
        />
      ) : (
        <DeadlinePill report={report} authority={authority} />
      ),
  },
];
