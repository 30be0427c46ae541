import {useWrite} from 'hooks/useWrite';
import {useState} from 'react';
import {readDeliveries} from 'services/records/sending/deliveries';
import BulkSendSheet from './BulkSendSheet';

/** Gives `open`, and the `sheet` that it opens for the reports of `readReports(db)` as they are at that moment. */
export function useBulkSend(readReports, groups) {
  const run = useWrite();
  const [items, setItems] = useState(null);
  const load = async db =>
    setItems(await readDeliveries(db, await readReports(db)));
  const close = () => setItems(null);
  return {
    open: () => run(load),
    sheet: items && (
      <BulkSendSheet items={items} groups={groups} onClose={close} />
    ),
  };
}
