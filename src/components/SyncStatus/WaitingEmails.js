import {Small} from 'common/Text/Text';
import {useHoldUpText} from 'containers/Sending/useHoldUpText';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {countHoldUps} from 'services/sync/outbox';

/** Why the emails that wait have not gone. */
export default function WaitingEmails() {
  const {data: rows = []} = useRead(countHoldUps);
  const explain = useHoldUpText();
  return rows.map(({holdUp, count}) => (
    <Small key={holdUp} tone="caution">
      {strings.email.waiting(count, explain(holdUp))}
    </Small>
  ));
}
