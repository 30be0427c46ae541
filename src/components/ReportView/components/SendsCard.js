import Button from 'common/Button/Button';
import Card, {Fact} from 'common/Card/Card';
import {Wrap} from 'common/Layout/Layout';
import DeliveryPills from 'containers/Sending/DeliveryPills';
import MarkFiledSheet from 'containers/Sending/MarkFiledSheet';
import {formatDay, isLocked, labels} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {useState} from 'react';
import {confirm} from 'services/prompts';
import {readDelivery} from 'services/records/sending/deliveries';
import {removeRecord} from 'services/records/entry/removal';
import SendRow from './SendRow';

const words = strings.filing;

function Filing({filing}) {
  const write = useWrite();
  const unmark = async () =>
    (await confirm(words.confirmUnmark)) &&
    write(removeRecord, 'filing', filing.id);
  return (
    <>
      <Fact label={labels.filedOn} value={formatDay(filing.filedOn)} />
      <Fact label={labels.confirmation} value={filing.confirmation} />
      <Button kind="small" label={words.unmark} onPress={unmark} />
    </>
  );
}

/** Who has a completed report, and each of its emails. */
export default function SendsCard({reportId, stands}) {
  const {data: item} = useRead(readDelivery, reportId);
  const [marking, setMarking] = useState(false);
  if (!item || !isLocked('report', item.report)) {
    return null;
  }
  const {report, delivery, sends, filing} = item;
  // Nobody is owed a replaced or withdrawn report.
  if (!stands && !filing && sends.length === 0) {
    return null;
  }
  return (
    <Card
      title={words.title}
      aside={
        stands &&
        delivery.authority === 'none' && (
          <Button
            kind="small"
            label={words.mark}
            onPress={() => setMarking(true)}
          />
        )
      }>
      <Wrap>
        <DeliveryPills report={report} delivery={delivery} />
      </Wrap>
      {filing ? <Filing filing={filing} /> : null}
      {sends.map(send => (
        <SendRow key={send.id} send={send} item={item} />
      ))}
      {marking ? (
        <MarkFiledSheet reports={[report]} onClose={() => setMarking(false)} />
      ) : null}
    </Card>
  );
}
