import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import Screen from 'common/Screen/Screen';
import NoticeProgress from 'containers/Notices/NoticeProgress';
import SendRow from 'containers/Sending/SendRow';
import {usePages} from 'hooks/useRead';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {listNotices, retryNotices} from 'services/records/sending/noticeSends';

const words = strings.notices;

const renderRow = send => (
  <Card title={send.customer?.name ?? words.deletedCustomer}>
    <SendRow send={send} />
  </Card>
);

export default function Notices() {
  const pages = usePages(listNotices);
  const write = useWrite();
  const renderActions = ({failed}) =>
    failed > 1 && (
      <Button
        kind="small"
        label={words.retryAll}
        onPress={() => write(retryNotices)}
      />
    );
  return (
    <Screen title={words.log}>
      <NoticeProgress>{renderActions}</NoticeProgress>
      <List
        pages={pages}
        renderRow={renderRow}
        empty={<EmptyState icon="email-outline" {...words.empty} />}
      />
    </Screen>
  );
}
