import Button from 'common/Button/Button';
import Card, {Fact} from 'common/Card/Card';
import List from 'common/List/List';
import Notice from 'common/Notice/Notice';
import Screen from 'common/Screen/Screen';
import {Heading, Small} from 'common/Text/Text';
import {usePages} from 'hooks/useRead';
import strings from 'localization/strings';
import {useDispatch, useSelector} from 'react-redux';
import {listSyncProblems} from 'services/sync/problems';
import {selectSync, syncRequested} from 'store/sync/slice';
import ProblemCard from './ProblemCard';

const words = strings.sync;

export default function SyncStatus() {
  const dispatch = useDispatch();
  const {counts, failure} = useSelector(selectSync);
  const problems = usePages(listSyncProblems);
  const header = (
    <>
      {failure ? (
        <Notice
          tone="caution"
          icon="cloud-off-outline"
          title={words.offline}
          text={failure}
        />
      ) : null}
      <Card>
        <Fact label={words.waiting} value={strings.count(counts.pending)} />
        <Fact label={words.sending} value={strings.count(counts.sending)} />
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
          label={words.now}
          onPress={() => dispatch(syncRequested())}
        />
      }>
      <List
        pages={problems}
        header={header}
        renderRow={problem => <ProblemCard {...problem} />}
      />
    </Screen>
  );
}
