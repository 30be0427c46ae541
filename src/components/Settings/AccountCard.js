import Button from 'common/Button/Button';
import Card, {Fact} from 'common/Card/Card';
import {labels} from 'domain/index';
import strings from 'localization/strings';
import {useDispatch, useSelector} from 'react-redux';
import {confirm} from 'services/prompts';
import {selectSession, signOutRequested} from 'store/session/slice';

const words = strings.settings;

export default function AccountCard() {
  const dispatch = useDispatch();
  const {account} = useSelector(selectSession);

  async function signOut() {
    if (await confirm(words.confirmSignOut)) {
      dispatch(signOutRequested());
    }
  }

  return (
    <Card title={words.account}>
      <Fact label={labels.email} value={account?.email} />
      <Button icon="logout" label={words.signOut} onPress={signOut} />
    </Card>
  );
}
