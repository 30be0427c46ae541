import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import CustomerRow from 'common/CustomerRow/CustomerRow';
import ListRow from 'common/List/ListRow';
import {ResultPill} from 'common/Pill/Pill';
import {Heading} from 'common/Text/Text';
import {formatDay, formatDevice} from 'domain/index';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';

const words = strings.search;

function ReportMatch({report, onPress}) {
  const {number, header} = report.frozen;
  return (
    <ListRow
      title={number}
      lines={[
        header.customer.name,
        `${formatDevice(header.device)} · ${formatDay(report.testDate)}`,
      ]}
      onPress={onPress}>
      <ResultPill result={report.result} />
    </ListRow>
  );
}

export default function TopMatches({
  search,
  reports,
  customers,
  moreCustomers,
}) {
  const navigation = useNavigation();
  const open = (route, params) => () => navigation.push(route, params);
  return (
    <>
      {reports.length > 0 && <Heading>{words.reports}</Heading>}
      {reports.map(report => (
        <ReportMatch
          key={report.id}
          report={report}
          onPress={open(ROUTES.report, {reportId: report.id})}
        />
      ))}
      {customers.length > 0 && <Heading>{strings.customer.list}</Heading>}
      {customers.map(customer => (
        <CustomerRow
          key={customer.id}
          customer={customer}
          onPress={open(ROUTES.customer, {customerId: customer.id})}
        />
      ))}
      {moreCustomers ? (
        <Button
          kind="plain"
          label={words.allCustomers}
          onPress={open(ROUTES.customers, {search})}
        />
      ) : null}
    </>
  );
}
