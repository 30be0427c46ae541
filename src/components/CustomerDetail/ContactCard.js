import Button from 'common/Button/Button';
import Card, {Fact} from 'common/Card/Card';
import ContactFact from 'common/ContactFact/ContactFact';
import {MenuRow} from 'common/Menu/Menu';
import MoreActions from 'common/Menu/MoreActions';
import FormerBanner from 'containers/Former/FormerBanner';
import FormerButton from 'containers/Former/FormerButton';
import MergeButton from 'containers/MergeButton/MergeButton';
import {formatAddress, labels, listEmails, toSearchKey} from 'domain/index';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {updateRecord} from 'services/storage/edits';
import {useTextScale} from 'theme/textScale';
import {useWide} from 'theme/useWide';

const words = strings.customer;

/** The title bar may cut a longer name short, so the card then gives it whole. */
const TITLE_LETTERS = {narrow: 36, wide: 120};

/** The only site's address is listed below, and is not written twice. */
function describeBilling({address}, sites) {
  const atSite =
    address &&
    sites.length === 1 &&
    toSearchKey(address) === toSearchKey(formatAddress(sites[0]));
  return atSite ? words.billedAtSite : address;
}

export default function ContactCard({customer, sites = [], onEdit}) {
  const write = useWrite();
  const {id, noNotices} = customer;
  const room = TITLE_LETTERS[useWide() ? 'wide' : 'narrow'];
  const isLong = customer.name.length * useTextScale() > room;
  return (
    <Card
      title={words.details}
      aside={<Button kind="small" label={strings.edit} onPress={onEdit} />}>
      <FormerBanner customer={customer} />
      <Fact label={words.name} value={isLong && customer.name} />
      <Fact
        label={labels.contact}
        value={customer.contactName || strings.notSet}
      />
      <ContactFact label={labels.phone} way="phone" value={customer.phone} />
      <ContactFact
        label={labels.otherPhone}
        way="phone"
        value={customer.otherPhone}
      />
      {listEmails(customer).map((address, place) => (
        <ContactFact
          key={address}
          label={place === 0 ? labels.email : words.otherEmail(place + 1)}
          way="email"
          value={address}
        />
      ))}
      <Fact
        label={labels.billingAddress}
        value={describeBilling(customer, sites)}
      />
      <Fact label={words.notes} value={customer.notes} />
      <MoreActions startOpen={Boolean(noNotices)}>
        <MenuRow
          role="checkbox"
          icon="email-off-outline"
          endIcon={noNotices ? 'checkbox-marked' : 'checkbox-blank-outline'}
          label={strings.notices.noNotices}
          aria-checked={noNotices}
          onPress={() =>
            write(updateRecord, 'customer', id, {noNotices: !noNotices})
          }
        />
        <MergeButton type="customer" id={customer.id} />
        <FormerButton type="customer" record={customer} />
      </MoreActions>
    </Card>
  );
}
