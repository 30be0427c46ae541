import ListRow from 'common/List/ListRow';
import {useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {listUnsentAtSite} from 'services/records/sending/reportLists';
import {useBulkSend} from './useBulkSend';

const words = strings.email.many;

/** Offers to email a site's unsent reports together, once there are `least` of them. */
export default function SiteSendRow({siteId, least = 1}) {
  const {data: reports = []} = useRead(listUnsentAtSite, siteId, useToday());
  const email = useBulkSend(() => reports);
  return (
    <>
      {reports.length >= least ? (
        <ListRow
          icon="email-multiple-outline"
          title={words.title(reports.length)}
          lines={[words.atSite]}
          onPress={email.open}
        />
      ) : null}
      {email.sheet}
    </>
  );
}
