import Button from 'common/Button/Button';
import Card, {Fact} from 'common/Card/Card';
import VerifyNotice from 'common/VerifyNotice/VerifyNotice';
import {labels} from 'domain/index';
import strings from 'localization/strings';
import {useDispatch, useSelector} from 'react-redux';
import {confirm} from 'services/prompts';
import {selectSession, signOutRequested} from 'store/session/slice';
import {selectSync} from 'store/sync/slice';

const words = strings.settings;

export default function AccountCard() {
  const dispatch = useDispatch();
  const {account} = useSelector(selectSession);
  const {counts} = useSelector(selectSync);

  async function signOut() {
    const unsent = counts.pending + counts.attention;
    const points =
      unsent > 0
        ? [{tone: 'caution', text: strings.sync.unsentAtSignOut(unsent)}]
        : [];
    if (await confirm({...words.confirmSignOut, points})) {
      dispatch(signOutRequested());
    }
  }

  return (
    <Card title={words.account}>
      <Fact label={labels.email} value={account?.email} />
      <VerifyNotice />
      <Button icon="logout" label={words.signOut} onPress={signOut} />
    </Card>
  );
}
