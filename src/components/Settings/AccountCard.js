import {useNavigation} from '@react-navigation/native';
import Card, {Fact} from 'common/Card/Card';
import Menu, {MenuRow} from 'common/Menu/Menu';
import VerifyBanner from 'containers/VerifyBanner/VerifyBanner';
import {labels} from 'domain/index';
import {useDatabase} from 'hooks/useDatabase';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {confirm, tell} from 'services/prompts';
import {openPrivacyPage} from 'services/signIn';
import {readSyncCounts} from 'services/storage/unsent';
import {selectSession, sessionEnded} from 'store/session/slice';
import {EmailSheet, PasswordSheet} from './AccountSheets';

const words = strings.account;

export default function AccountCard() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {account} = useSelector(selectSession);
  const db = useDatabase();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  async function signOut() {
    // A database that cannot be read is no reason to keep someone signed in.
    const counts = await readSyncCounts(db).catch(() => ({}));
    const points = Object.entries(words.leftAtSignOut)
      .filter(([name]) => counts[name] > 0)
      .map(([name, say]) => ({tone: 'caution', text: say(counts[name])}));
    if (await confirm({...words.confirmSignOut, points})) {
      dispatch(sessionEnded('signedOut'));
    }
  }

  const showPrivacy = () =>
    openPrivacyPage().catch(error => tell(words.privacy, error.message));

  return (
    <Card title={words.title}>
      <Fact label={labels.email} value={account?.email} />
      <VerifyBanner withPending />
      <Menu inCard>
        <MenuRow
          icon="email-edit-outline"
          label={words.changeEmail}
          onPress={() => setSheet('email')}
        />
        <MenuRow
          icon="lock-outline"
          label={words.changePassword}
          onPress={() => setSheet('password')}
        />
        <MenuRow icon="logout" label={words.signOut} onPress={signOut} />

        <MenuRow
          icon="shield-outline"
          label={words.privacy}
          onPress={showPrivacy}
        />
        <MenuRow
          icon="trash-can-outline"
          label={words.delete}
          onPress={() => navigation.navigate(ROUTES.deleteAccount)}
        />
      </Menu>
      {sheet === 'email' ? <EmailSheet onClose={closeSheet} /> : null}
      {sheet === 'password' ? <PasswordSheet onClose={closeSheet} /> : null}
    </Card>
  );
}
