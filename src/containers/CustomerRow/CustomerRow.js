import ListRow from 'common/List/ListRow';
import {DuePill} from 'common/Pill/Pill';
import {formatAddress, joinParts} from 'domain/index';
import strings from 'localization/strings';

/** A listed customer, at one of its sites or else at its billing address. `children` replace its pill. */
export default function CustomerRow({customer, onPress, children}) {
  const {name, contactName, address, site, siteCount, deviceCount, nextDue} =
    customer;
  const place = site
    ? formatAddress(site) || site.label
    : joinParts(address.split(/\s*\n\s*/));
  const holdings = [
    contactName,
    siteCount > 1 && strings.customer.siteCount(siteCount),
    customer.former ? strings.former.action : strings.deviceCount(deviceCount),
  ];
  return (
    <ListRow
      title={name}
      lines={[place, joinParts(holdings, ' · ')]}
      onPress={onPress}>
      {children ?? (nextDue && <DuePill dueOn={nextDue} />)}
    </ListRow>
  );
}
