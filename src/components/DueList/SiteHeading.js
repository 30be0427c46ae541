import ContactButton from 'common/ContactButton/ContactButton';
import Icon from 'common/Icon/Icon';
import {Row} from 'common/Layout/Layout';
import {Heading, Small} from 'common/Text/Text';
import {formatAddress, joinParts} from 'domain/index';
import {View} from 'react-native';
import styles from './styles';

/** What a tester needs in order to get in: where, how, and whom to call. */
export default function SiteHeading({site, customer}) {
  return (
    <View style={styles.site}>
      <Heading>{customer.name}</Heading>
      <Small>{joinParts([site.label, formatAddress(site)], ' · ')}</Small>
      {site.accessNotes ? (
        <Row>
          <Icon name="key-outline" size={18} tone="muted" />
          <Small tone="ink">{site.accessNotes}</Small>
        </Row>
      ) : null}
      {customer.phone ? (
        <Row>
          <ContactButton way="phone" value={customer.phone} />
        </Row>
      ) : null}
    </View>
  );
}
