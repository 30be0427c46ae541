import Button from 'common/Button/Button';
import {ButtonRow, Spread, Stack} from 'common/Layout/Layout';
import Banner from 'common/Banner/Banner';
import Pill from 'common/Pill/Pill';
import {Body, Small} from 'common/Text/Text';
import {useHoldUpText} from 'containers/Sending/useHoldUpText';
import {
  formatDay,
  getSendState,
  isBeingResent,
  isOpenFailure,
  listNextAddressees,
  toLocalDay,
} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import difference from 'lodash/difference';
import {tell} from 'services/prompts';
import {
  cancelEmail,
  dismissEmail,
  retryEmail,
} from 'services/records/sending/sending';
import {readHoldUp} from 'services/sync/outbox';
import styles from './styles';

const words = strings.email;

const LOOKS = {
  queued: {tone: 'caution', icon: 'clock-outline'},
  sent: {tone: 'pass'},
  failed: {tone: 'fail'},
  mayHaveArrived: {tone: 'caution', icon: 'help-circle-outline'},
  cancelled: {icon: 'cancel'},
  dropped: {icon: 'cancel'},
  superseded: {icon: 'email-sync-outline'},
  outdated: {icon: 'file-replace-outline'},
};

const listNextAddresses = (send, item) =>
  listNextAddressees(send, item).map(it => it.address);

async function cancelOrExplain(db, send) {
  if (!(await cancelEmail(db, send))) {
    tell(words.tooLate.title, words.tooLate.body);
  }
}

function Waiting({send}) {
  const write = useWrite();
  const explain = useHoldUpText();
  const {data: holdUp} = useRead(readHoldUp, send);
  return holdUp ? (
    <>
      <Small>{explain(holdUp)}</Small>
      {['connection', 'report'].includes(holdUp) ? (
        <Button
          kind="small"
          label={words.cancel}
          onPress={() => write(cancelOrExplain, send)}
        />
      ) : null}
    </>
  ) : null;
}

function NextTry({send, item}) {
  const write = useWrite();
  if (isBeingResent(send, item)) {
    return <Small tone="ink">{words.beingResent}</Small>;
  }
  const next = listNextAddresses(send, item);
  const sameAgain = send.failureKind ? words.sendAgain : strings.retry;
  const hasMoved = difference(next, send.recipients).length > 0;
  return (
    <ButtonRow>
      {!send.dismissed && (
        <Button
          label={strings.sync.dismiss}
          onPress={() => write(dismissEmail, send)}
        />
      )}
      <Button
        label={hasMoved ? words.sendTo(next.join(', ')) : sameAgain}
        onPress={() => write(retryEmail, send)}
      />
    </ButtonRow>
  );
}

/** A waiting email follows its parties, and one that went only in part says who got it. */
function listShownAddresses(send, item) {
  const {status, recipients, delivered} = send;
  const next = status === 'queued' ? listNextAddresses(send, item) : [];
  return (next.length > 0 ? [...delivered, ...next] : recipients).map(
    address =>
      status !== 'sent' && delivered.includes(address)
        ? words.hasIt(address)
        : address,
  );
}

const NO_REPORT = {state: null, copies: []};

/** One email. `item` is its report's, as `readDelivery` gives it; a due notice has none. */
export default function SendRow({send, item = NO_REPORT}) {
  const state = getSendState(send, item.state);
  const day = toLocalDay(new Date(send.sentAt ?? send.requestedAt));
  return (
    <Stack style={styles.group}>
      <Spread>
        <Pill label={words.statuses[state]} {...LOOKS[state]} />
        <Small>{formatDay(day)}</Small>
      </Spread>
      <Body>{listShownAddresses(send, item).join('\n')}</Body>
      {send.batchId && state !== 'sent' ? (
        <Small>{words.withOthers}</Small>
      ) : null}
      {state === 'queued' ? <Waiting send={send} /> : null}
      {isOpenFailure(send, item.state) ? (
        <Banner
          tone={send.dismissed ? 'neutral' : LOOKS[state].tone}
          text={send.error}>
          <NextTry send={send} item={item} />
        </Banner>
      ) : null}
    </Stack>
  );
}
