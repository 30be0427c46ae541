import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Card, {LinkFact} from 'common/Card/Card';
import {CONTACT_ICONS} from 'common/ContactFact/ContactFact';
import Icon from 'common/Icon/Icon';
import {Row, Spread, Wrap} from 'common/Layout/Layout';
import Pill from 'common/Pill/Pill';
import {ContactedPill} from 'containers/Pills/BookingPill';
import {Body, Small} from 'common/Text/Text';
import {
  getSiteContact,
  joinParts,
  labels,
  listPhones,
  toDialable,
} from 'domain/index';
import {useToday} from 'hooks/useToday';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {openContact} from 'services/contact';
import {noteContact} from 'services/records/due/contacts';
import {writeDueNotice} from './dueNotice';
import styles from './styles';

const words = strings.booking;

/** Whom to call about a site and how to get in, above its `children`. `dueSite` is from `readDueSite`. */
export default function ContactCard({dueSite, children}) {
  const navigation = useNavigation();
  const today = useToday();
  const write = useWrite();
  const {site, customer, contact, wanted} = dueSite;
  const {name, phone, email, emailName} = getSiteContact(site, customer);
  const number = toDialable(phone);
  const addresses = {call: number, text: number, email};
  const ways = Object.keys(addresses).filter(way => addresses[way]);
  const otherPhones = listPhones(customer).filter(
    it => toDialable(it) && toDialable(it) !== number,
  );
  const writesToAnother =
    phone && email && Boolean(site.contactPhone) !== Boolean(site.contactEmail);

  async function open(way, address = addresses[way]) {
    const message = writeDueNotice(dueSite, way, today);
    if (await openContact(way, address, message)) {
      await write(noteContact, {devices: wanted, way, today});
    }
  }

  return (
    <Card style={styles.card}>
      <Spread>
        <Body selectable>
          {joinParts([name, phone || email], ' · ') || words.noContact}
        </Body>
        <ContactedPill contact={contact} />
        {customer.noNotices ? (
          <Pill icon="cancel" label={strings.notices.noNotices} />
        ) : null}
      </Spread>
      {writesToAnother ? (
        <Body selectable>{joinParts([emailName, email], ' · ')}</Body>
      ) : null}
      <Wrap>
        {ways.map(way => (
          <Button
            key={way}
            kind="small"
            icon={CONTACT_ICONS[way]}
            label={words.ways[way]}
            style={styles.way}
            onPress={() => open(way)}
          />
        ))}
        {ways.length === 0 ? (
          <Button
            kind="small"
            label={words.addContact}
            onPress={() =>
              navigation.navigate(ROUTES.customerForm, {
                customerId: customer.id,
              })
            }
          />
        ) : null}
      </Wrap>
      {otherPhones.map(other => (
        <LinkFact
          key={other}
          label={site.contactPhone ? labels.customer : labels.otherPhone}
          value={other}
          icon={CONTACT_ICONS.call}
          onPress={() => open('call', toDialable(other))}
        />
      ))}
      {site.accessNotes ? (
        <Row>
          <Icon name="key-outline" size={18} tone="muted" />
          <Small selectable tone="ink">
            {site.accessNotes}
          </Small>
        </Row>
      ) : null}
      {children}
    </Card>
  );
}
