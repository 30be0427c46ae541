import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import {Stack, Wrap} from 'common/Layout/Layout';
import Notice from 'common/Notice/Notice';
import Pill from 'common/Pill/Pill';
import {Body, Small} from 'common/Text/Text';
import {dayOf, formatDay} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {readSends, retryEmail} from 'services/sync/outbox';
import styles from './styles';

const words = strings.email;

const LOOKS = {
  queued: {tone: 'caution', icon: 'clock-outline'},
  sent: {tone: 'pass'},
  failed: {tone: 'fail'},
};

function Send({id, status, recipients, delivered, error, sentAt, requestedAt}) {
  const write = useWrite();
  return (
    <Stack style={styles.send}>
      <Wrap style={styles.spread}>
        <Pill label={words.statuses[status]} {...LOOKS[status]} />
        <Small>{formatDay(dayOf(new Date(sentAt ?? requestedAt)))}</Small>
      </Wrap>
      <Body>{recipients.join(', ')}</Body>
      {status === 'queued' ? <Small>{words.waits}</Small> : null}
      {status === 'failed' ? (
        <Notice tone="fail" text={error}>
          {delivered.length > 0 ? (
            <Small tone="ink">{words.partly(delivered.join(', '))}</Small>
          ) : null}
          <Button label={strings.retry} onPress={() => write(retryEmail, id)} />
        </Notice>
      ) : null}
    </Stack>
  );
}

export default function SendsCard({reportId}) {
  const {data: sends = []} = useRead(readSends, reportId);
  return sends.length > 0 ? (
    <Card title={words.sends}>
      {sends.map(send => (
        <Send key={send.id} {...send} />
      ))}
    </Card>
  ) : null;
}
