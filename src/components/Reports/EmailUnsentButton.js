import Button from 'common/Button/Button';
import BulkSendSheet from 'containers/Sending/BulkSendSheet';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {useState} from 'react';
import {toast} from 'services/prompts';
import {listUnsent} from 'services/records/sending/reportLists';

const words = strings.email.many;

/** Sends every customer their own unsent reports, of those that the `filter` leaves. */
export default function EmailUnsentButton({filter}) {
  const run = useWrite();
  const [reports, setReports] = useState(null);
  async function open(db) {
    const unsent = await listUnsent(db, filter);
    return unsent.length > 0 ? setReports(unsent) : toast(words.noneUnsent);
  }
  return (
    <>
      <Button
        kind="filled"
        icon="email-multiple-outline"
        label={words.unsent}
        onPress={() => run(open)}
      />
      {reports ? (
        <BulkSendSheet reports={reports} onClose={() => setReports(null)} />
      ) : null}
    </>
  );
}
