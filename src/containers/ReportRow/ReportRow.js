import ListRow from 'common/List/ListRow';
import {formatAddress, formatDevice, joinParts} from 'domain/index';
import {formatReportTitle} from 'localization/reportTitle';
import ReportPills from './ReportPills';

/**
 * A report from `toReportRows`. `atDevice` leaves out the device and its place,
 * where the screen gives them. `children` are further pills.
 */
export default function ReportRow({
  report,
  atDevice,
  resultOnly,
  children,
  ...props
}) {
  // During a first sync, a report can arrive before its device does.
  if (!report.device) {
    return null;
  }
  // A row says what its report says. Only a draft follows later changes.
  const {customer, site, device} = report.frozen.header ?? {
    ...report.device,
    device: report.device,
  };
  const title = formatReportTitle(report);
  const text = atDevice
    ? {title, lines: [report.frozen.number]}
    : {
        title: customer.name,
        lines: [
          formatAddress(site) || site.label,
          joinParts([formatDevice(device), device.locationDesc], ' · '),
          title,
        ],
      };
  return (
    <ListRow {...text} {...props}>
      <ReportPills report={report} resultOnly={resultOnly} />
      {children}
    </ListRow>
  );
}
