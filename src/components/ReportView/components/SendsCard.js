import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import Card, {Fact} from 'common/Card/Card';
import {Wrap} from 'common/Layout/Layout';
import {Small} from 'common/Text/Text';
import {describeOtherParty} from 'containers/Sending/cautions';
import DeliveryPills from 'containers/Sending/DeliveryPills';
import MarkFiledSheet from 'containers/Sending/MarkFiledSheet';
import SendRow from 'containers/Sending/SendRow';
import {formatDay, hasArrived, isLocked, joinParts, labels} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useStartTest} from 'hooks/useStartTest';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import isEmpty from 'lodash/isEmpty';
import {useState} from 'react';
import {confirm} from 'services/prompts';
import {readDelivery, withDelivery} from 'services/records/sending/deliveries';
import {unmarkFiled} from 'services/records/sending/filing';
import WithdrawalTold from './WithdrawalTold';

const words = strings.filing;

function Filing({filing, findParty}) {
  const write = useWrite();
  const unmark = async () =>
    (await confirm(words.confirmUnmark)) && write(unmarkFiled, filing);
  return (
    <>
      <Fact label={labels.filedOn} value={formatDay(filing.filedOn)} />
      <Fact label={labels.confirmation} value={filing.confirmation} />
      {filing.earlier.map(({authorityId, filedOn, confirmation}) => (
        <Fact
          key={authorityId}
          label={findParty(authorityId)?.name ?? words.filedBefore}
          value={joinParts([formatDay(filedOn), confirmation])}
        />
      ))}
      <Button kind="small" label={words.unmark} onPress={unmark} />
    </>
  );
}

/** A report that prints another authority has to be corrected before the site's can be sent it. */
function CorrectionOffer({item}) {
  const startTest = useStartTest({replace: true});
  const {report, namesAnother, isLatest, delivery, parties} = item;
  return namesAnother.authority &&
    (isLatest || delivery.authority === 'none') ? (
    <Banner tone="caution" text={describeOtherParty(item, 'authority')}>
      <Button
        label={words.correctFor(parties.authority.name)}
        onPress={() =>
          startTest({
            deviceId: report.deviceId,
            corrects: report.id,
            forAuthority: true,
          })
        }
      />
    </Banner>
  ) : null;
}

/** Who has a completed report, and each of its emails. */
export default function SendsCard({reportId}) {
  const {data: item} = useRead(readDelivery, reportId);
  const [marking, setMarking] = useState(false);
  if (!item || !isLocked('report', item.report)) {
    return null;
  }
  const {report, delivery, sends, filing, owed, untold, test} = item;
  const stands = item.state === 'standing';
  const shown = [
    sends,
    filing,
    owed.holders,
    untold,
    test?.withdrawal?.toldIds,
  ];
  if (!stands && shown.every(isEmpty)) {
    return null;
  }
  return (
    <Card
      title={words.title}
      aside={
        stands &&
        ['none', 'oldAddress'].includes(delivery.authority) && (
          <Button
            kind="small"
            label={words.mark}
            onPress={() => setMarking(true)}
          />
        )
      }>
      <Wrap>
        <DeliveryPills report={withDelivery(item)} />
      </Wrap>
      {stands ? <CorrectionOffer item={item} /> : null}
      {test?.withdrawal ? <WithdrawalTold {...item} /> : null}
      {item.retestCopies.some(
        it => it.role === 'authority' && hasArrived(it),
      ) ? (
        <Small>{words.withRetest}</Small>
      ) : null}
      {filing ? <Filing {...item} /> : null}
      {sends.map(send => (
        <SendRow key={send.id} send={send} item={item} />
      ))}
      {marking ? (
        <MarkFiledSheet reports={[report]} onClose={() => setMarking(false)} />
      ) : null}
    </Card>
  );
}
