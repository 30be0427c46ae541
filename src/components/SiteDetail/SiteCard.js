import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Card, {Fact, LinkFact} from 'common/Card/Card';
import ContactFact from 'common/ContactFact/ContactFact';
import {Body} from 'common/Text/Text';
import {MenuRow} from 'common/Menu/Menu';
import MoreActions from 'common/Menu/MoreActions';
import FormerBanner from 'containers/Former/FormerBanner';
import FormerButton from 'containers/Former/FormerButton';
import MergeButton from 'containers/MergeButton/MergeButton';
import {formatSiteInFull, labels} from 'domain/index';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';

/** All that is known of a site, with the ways to change it. */
export default function SiteCard({site, customer, authority}) {
  const navigation = useNavigation();
  const ids = {siteId: site.id, customerId: customer.id};
  const open = (route, params) => () => navigation.push(route, params);
  return (
    <Card
      title={strings.booking.siteDetails}
      aside={
        <Button
          kind="small"
          label={strings.edit}
          onPress={open(ROUTES.siteForm, ids)}
        />
      }>
      <FormerBanner customer={customer} site={site} />
      <Body selectable>{formatSiteInFull(site)}</Body>
      <LinkFact
        label={labels.customer}
        value={customer.name}
        onPress={open(ROUTES.customer, {customerId: customer.id})}
      />
      <Fact
        label={labels.authority}
        value={authority?.name ?? strings.notSet}
      />
      <Fact label={labels.accountNo} value={site.accountNo} />
      <Fact label={labels.siteContact} value={site.contactName} />
      <ContactFact
        label={labels.sitePhone}
        way="phone"
        value={site.contactPhone}
      />
      <ContactFact
        label={labels.siteEmail}
        way="email"
        value={site.contactEmail}
      />
      <MoreActions>
        <MenuRow
          icon="swap-horizontal"
          label={strings.move.site}
          onPress={open(ROUTES.moveSite, {siteId: site.id})}
        />
        <MergeButton type="site" id={site.id} />
        {customer.former ? null : <FormerButton type="site" record={site} />}
      </MoreActions>
    </Card>
  );
}
