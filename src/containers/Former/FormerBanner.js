import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import {formatDay} from 'domain/index';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {updateRecord} from 'services/storage/edits';

const words = strings.former;

/** Says why a `customer`, or else their `site`, is off the lists, and brings it back. */
export default function FormerBanner({customer, site}) {
  const write = useWrite();
  const [type, record] = customer.former
    ? ['customer', customer]
    : ['site', site];
  return record?.former ? (
    <Banner
      icon="account-off-outline"
      title={words.title[type]}
      text={words.since(formatDay(record.former.since), record.former.reason)}>
      <Button
        label={words.bringBack}
        onPress={() => write(updateRecord, type, record.id, {former: null})}
      />
    </Banner>
  ) : null;
}
