import Button from 'common/Button/Button';
import Card, {Fact} from 'common/Card/Card';
import ContactButton from 'common/ContactButton/ContactButton';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import ListRow from 'common/List/ListRow';
import {DuePill} from 'common/Pill/Pill';
import Screen from 'common/Screen/Screen';
import {isReady, UnreadyScreen} from 'common/Screen/Unready';
import {Heading} from 'common/Text/Text';
import {formatAddress, formatSite, labels} from 'domain/index';
import {usePages, useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {readRecord} from 'services/records/reads';
import {listSites} from 'services/records/sites';

function ContactCard({customer, onEdit}) {
  return (
    <Card
      title={customer.name}
      aside={<Button kind="plain" label={strings.edit} onPress={onEdit} />}>
      <Fact
        label={labels.contact}
        value={customer.contactName || strings.notSet}
      />
      {['phone', 'email'].map(way =>
        customer[way] ? (
          <Fact key={way} label={labels[way]}>
            <ContactButton way={way} value={customer[way]} />
          </Fact>
        ) : null,
      )}
      <Fact label={labels.billingAddress} value={customer.address} />
      <Fact label={strings.customer.notes} value={customer.notes} />
    </Card>
  );
}

export default function CustomerDetail({navigation, route}) {
  const {customerId} = route.params;
  const customer = useRead(readRecord, 'customer', customerId);
  const sites = usePages(listSites, {customerId});
  if (!isReady(customer)) {
    return <UnreadyScreen title={labels.customer} query={customer} />;
  }
  const open = name => () => navigation.push(name, {customerId});
  const row = site => (
    <ListRow
      title={formatSite(site)}
      lines={[
        formatAddress(site.label ? site : {...site, address: ''}),
        strings.deviceCount(site.deviceCount),
      ]}
      onPress={() => navigation.push(ROUTES.site, {siteId: site.id})}>
      {site.nextDue && <DuePill dueOn={site.nextDue} />}
    </ListRow>
  );
  return (
    <Screen
      title={labels.customer}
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
          <>
            <ContactCard
              customer={customer.data}
              onEdit={open(ROUTES.customerForm)}
            />
            <Heading>{strings.site.list}</Heading>
          </>
        }
        empty={<EmptyState icon="map-marker-outline" {...strings.site.empty} />}
      />
    </Screen>
  );
}
