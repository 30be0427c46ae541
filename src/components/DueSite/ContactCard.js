import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import {CONTACT_ICONS} from 'common/ContactFact/ContactFact';
import Icon from 'common/Icon/Icon';
import {Row, Wrap} from 'common/Layout/Layout';
import {ContactedPill} from 'containers/Pills/BookingPill';
import {Body, Small} from 'common/Text/Text';
import {
  formatSiteInFull,
  getSiteContact,
  joinParts,
  toDialable,
} from 'domain/index';
import {useToday} from 'hooks/useToday';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {openContact} from 'services/contact';
import {noteContact} from 'services/records/due/bookings';
import {writeDueNotice} from './dueNotice';
import styles from './styles';

const words = strings.booking;

function Detail({icon, text}) {
  return text ? (
    <Row>
      <Icon name={icon} size={18} tone="muted" />
      <Small selectable tone="ink">
        {text}
      </Small>
    </Row>
  ) : null;
}

/** Where a visit is, whom to call about it, and how to get in. */
export default function ContactCard({visit}) {
  const navigation = useNavigation();
  const today = useToday();
  const write = useWrite();
  const {site, customer, booking} = visit;
  const {name, phone, email} = getSiteContact(site, customer);
  const number = toDialable(phone);
  const addresses = {call: number, text: number, email};
  const ways = Object.keys(addresses).filter(way => addresses[way]);

  async function contact(way) {
    const message = writeDueNotice(visit, today)[way];
    if (await openContact(way, addresses[way], message)) {
      await write(noteContact, {siteId: site.id, way, today});
    }
  }

  return (
    <Card style={styles.card}>
      <Detail icon="map-marker-outline" text={formatSiteInFull(site)} />
      <Wrap style={styles.spread}>
        <Body selectable>
          {joinParts([name, phone || email], ' · ') || words.noContact}
        </Body>
        <ContactedPill bare booking={booking} />
      </Wrap>
      <Wrap>
        {ways.map(way => (
          <Button
            key={way}
            icon={CONTACT_ICONS[way]}
            label={words.ways[way]}
            style={styles.way}
            onPress={() => contact(way)}
          />
        ))}
        {ways.length === 0 ? (
          <Button
            label={words.addContact}
            style={styles.way}
            onPress={() =>
              navigation.navigate(ROUTES.customerForm, {
                customerId: customer.id,
              })
            }
          />
        ) : null}
      </Wrap>
      <Detail icon="key-outline" text={site.accessNotes} />
    </Card>
  );
}
