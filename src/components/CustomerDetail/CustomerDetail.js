import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import ListRow from 'common/List/ListRow';
import {DuePill} from 'common/Pill/Pill';
import Screen from 'common/Screen/Screen';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import {Heading} from 'common/Text/Text';
import {formatSite, formatSiteDetail, labels} from 'domain/index';
import {usePages, useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {readRecord} from 'services/storage/reads';
import {listSites} from 'services/records/entry/sites';
import ContactCard from './ContactCard';

export default function CustomerDetail({navigation, route}) {
  const {customerId} = route.params;
  const customer = useRead(readRecord, 'customer', customerId);
  const sites = usePages(listSites, {customerId});
  if (!isReady(customer)) {
    return <LoadingOrErrorScreen title={labels.customer} query={customer} />;
  }
  const open = name => () => navigation.push(name, {customerId});
  const row = site => (
    <ListRow
      title={formatSite(site)}
      lines={[
        formatSiteDetail(site),
        site.isFormer
          ? strings.former.action
          : strings.deviceCount(site.deviceCount),
      ]}
      onPress={() => navigation.push(ROUTES.site, {siteId: site.id})}>
      {site.nextDue && <DuePill dueOn={site.nextDue} />}
    </ListRow>
  );
  return (
    <Screen
      wide
      title={customer.data.name}
      footer={
        <Button
          kind="filled"
          icon="plus"
          label={strings.site.add}
          onPress={open(ROUTES.siteForm)}
        />
      }>
      <List
        pages={sites}
        renderRow={row}
        header={
          <ContactCard
            customer={customer.data}
            sites={sites.data}
            onEdit={open(ROUTES.customerForm)}
          />
        }
        heading={<Heading>{strings.site.list}</Heading>}
        empty={<EmptyState icon="map-marker-outline" {...strings.site.empty} />}
      />
    </Screen>
  );
}
