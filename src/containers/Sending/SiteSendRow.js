import ListRow from 'common/List/ListRow';
import {useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {useState} from 'react';
import {listUnsentAtSite} from 'services/records/sending/reportLists';
import BulkSendSheet from './BulkSendSheet';

const words = strings.email.many;

/** Offers to email a site's unsent reports together, once there are `least` of them. */
export default function SiteSendRow({siteId, least = 1}) {
  const {data: reports = []} = useRead(listUnsentAtSite, siteId, useToday());
  const [sending, setSending] = useState(false);
  return (
    <>
      {reports.length >= least ? (
        <ListRow
          icon="email-multiple-outline"
          title={words.title(reports.length)}
          lines={[words.atSite]}
          onPress={() => setSending(true)}
        />
      ) : null}
      {sending ? (
        <BulkSendSheet reports={reports} onClose={() => setSending(false)} />
      ) : null}
    </>
  );
}
