import {Tap} from 'common/Button/Button';
import {Row, Wrap} from 'common/Layout/Layout';
import BookingPill from 'containers/Pills/BookingPill';
import {RetestPill} from 'containers/Pills/DevicePills';
import {DuePill} from 'common/Pill/Pill';
import {Small, Strong} from 'common/Text/Text';
import {formatSite, getSiteContact, joinParts} from 'domain/index';
import strings from 'localization/strings';
import {useLargeText} from 'theme/useLargeText';
import styles from './styles';

export function SiteDue({row}) {
  return row.retestBy ? (
    <RetestPill bare device={row} />
  ) : (
    <DuePill bare dueOn={row.nextDue} />
  );
}

/** A site on a due list, in three lines: who, where and when. */
export default function SiteRow({row, onPress}) {
  const {site, customer, count, suburb} = row;
  const {name, phone} = getSiteContact(site, customer);
  const isLarge = useLargeText();
  const Line = isLarge ? Wrap : Row;
  const lines = isLarge ? 3 : 1;
  return (
    <Tap style={styles.row} onPress={onPress}>
      <Line style={styles.line}>
        <Strong numberOfLines={lines}>{customer.name}</Strong>
        <Small tone="ink" style={styles.aside}>
          {strings.deviceCount(count)}
        </Small>
      </Line>
      <Line style={styles.line}>
        <Small numberOfLines={lines}>
          {joinParts([formatSite(site), !suburb && site.city])}
        </Small>
        <Small numberOfLines={lines} style={!isLarge && styles.aside}>
          {name || phone}
        </Small>
      </Line>
      <Wrap style={styles.line}>
        <SiteDue row={row} />
        <BookingPill {...row} />
      </Wrap>
    </Tap>
  );
}
