import Button from 'common/Button/Button';
import Card, {Fact} from 'common/Card/Card';
import List from 'common/List/List';
import Banner from 'common/Banner/Banner';
import Screen from 'common/Screen/Screen';
import {Heading, Small} from 'common/Text/Text';
import {formatDay, formatTime, formatTimeOfDay, toLocalDay} from 'domain/index';
import {useClockWarning} from 'hooks/useClockWarning';
import {usePages} from 'hooks/useRead';
import strings from 'localization/strings';
import {useDispatch, useSelector} from 'react-redux';
import {listSyncProblems} from 'services/sync/problems';
import {selectSync, syncRequested} from 'store/sync/slice';
import ProblemCard from './ProblemCard';
import WaitingEmails from './WaitingEmails';
import TwinsCard from './TwinsCard';

const words = strings.sync;

const formatLastSync = time =>
  time
    ? `${formatDay(toLocalDay(time))}, ${formatTime(formatTimeOfDay(time))}`
    : words.never;

export default function SyncStatus() {
  const dispatch = useDispatch();
  const {counts, failure, running, serverClock} = useSelector(selectSync);
  const problems = usePages(listSyncProblems);
  const clockWarning = useClockWarning();
  const header = (
    <>
      {failure ? (
        <Banner
          tone="caution"
          icon="cloud-off-outline"
          title={words.failure(failure.code)}
          text={failure.message}
        />
      ) : null}
      {clockWarning ? <Banner tone="caution" text={clockWarning} /> : null}
      <Card>
        <Fact
          label={words.last}
          value={formatLastSync(serverClock.serverTime)}
        />
        <Fact label={words.waiting} value={strings.count(counts.changes)} />
        <Fact label={words.sending} value={strings.count(counts.sending)} />
        <WaitingEmails />
        <Small>{words.about}</Small>
      </Card>
      {problems.data?.length > 0 ? (
        <Heading>{words.needsAttention}</Heading>
      ) : null}
    </>
  );
  return (
    <Screen
      title={words.title}
      footer={
        <Button
          kind="filled"
          icon="sync"
          label={running ? words.checking : words.now}
          disabled={running}
          onPress={() => dispatch(syncRequested())}
        />
      }>
      <List
        pages={problems}
        header={header}
        renderRow={problem =>
          problem.twins ? (
            <TwinsCard {...problem} />
          ) : (
            <ProblemCard {...problem} />
          )
        }
      />
    </Screen>
  );
}
