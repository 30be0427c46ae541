import Button from 'common/Button/Button';
import {Stack, Wrap} from 'common/Layout/Layout';
import Banner from 'common/Banner/Banner';
import Pill from 'common/Pill/Pill';
import {Body, Small} from 'common/Text/Text';
import {
  toLocalDay,
  formatDay,
  isBeingResent,
  listCorrectedAddresses,
} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {useSelector} from 'react-redux';
import {
  cancelEmail,
  redirectEmail,
  retryEmail,
} from 'services/records/sending/sending';
import {readHoldUp} from 'services/sync/outbox';
import {selectSession} from 'store/session/slice';
import styles from '../styles';

const words = strings.email;

const LOOKS = {
  queued: {tone: 'caution', icon: 'clock-outline'},
  sent: {tone: 'pass'},
  failed: {tone: 'fail'},
  mayHaveArrived: {tone: 'caution', icon: 'help-circle-outline'},
  cancelled: {icon: 'cancel'},
  superseded: {icon: 'email-sync-outline'},
};

function Waiting({send}) {
  const write = useWrite();
  const {account} = useSelector(selectSession);
  const {data: holdUp} = useRead(readHoldUp, send);
  const unconfirmed = holdUp === 'connection' && account?.verified === false;
  return holdUp ? (
    <>
      <Small>{words.waitsFor[unconfirmed ? 'confirmation' : holdUp]}</Small>
      {holdUp === 'mailServer' ? null : (
        <Button label={words.cancel} onPress={() => write(cancelEmail, send)} />
      )}
    </>
  ) : null;
}

function NextTry({send, item}) {
  const write = useWrite();
  if (isBeingResent(send, item)) {
    return <Small tone="ink">{words.beingResent}</Small>;
  }
  const recipients = listCorrectedAddresses(send, item);
  return recipients.length > 0 ? (
    <Button
      label={words.sendTo(recipients.join(', '))}
      onPress={() => write(redirectEmail, send, recipients)}
    />
  ) : (
    <Button
      label={send.failureKind ? words.sendAgain : strings.retry}
      onPress={() => write(retryEmail, send)}
    />
  );
}

function Failure({send, item}) {
  const {error, delivered, failureKind} = send;
  return (
    <Banner tone={LOOKS[failureKind ?? 'failed'].tone} text={error}>
      {delivered.length > 0 ? (
        <Small tone="ink">{words.partly(delivered.join(', '))}</Small>
      ) : null}
      <NextTry send={send} item={item} />
    </Banner>
  );
}

/** One email of a report. `item` is as `readDelivery` gives it. */
export default function SendRow({send, item}) {
  const state = send.failureKind ?? send.status;
  const day = toLocalDay(new Date(send.sentAt ?? send.requestedAt));
  return (
    <Stack style={styles.send}>
      <Wrap style={styles.spread}>
        <Pill label={words.statuses[state]} {...LOOKS[state]} />
        <Small>{formatDay(day)}</Small>
      </Wrap>
      <Body>{send.recipients.join('\n')}</Body>
      {send.batchId && state !== 'sent' ? (
        <Small>{words.withOthers}</Small>
      ) : null}
      {state === 'queued' ? <Waiting send={send} /> : null}
      {state === 'failed' || state === 'mayHaveArrived' ? (
        <Failure send={send} item={item} />
      ) : null}
    </Stack>
  );
}
