import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import CustomerRow from 'containers/CustomerRow/CustomerRow';
import ReportRow from 'containers/ReportRow/ReportRow';
import {Heading} from 'common/Text/Text';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {memo} from 'react';

const words = strings.search;

function TopMatches({search, reports, customers, moreCustomers}) {
  const navigation = useNavigation();
  const open = (route, params) => () => navigation.push(route, params);
  return (
    <>
      {reports.length > 0 && <Heading>{words.reports}</Heading>}
      {reports.map(report => (
        <ReportRow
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
          kind="small"
          label={words.allCustomers}
          onPress={open(ROUTES.customers, {search})}
        />
      ) : null}
    </>
  );
}

export default memo(TopMatches);
