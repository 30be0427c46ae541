import {ConnectingWhileSaving} from 'common/Connecting/Connecting';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {Small} from 'common/Text/Text';
import {
  emailChangeSchema,
  PASSWORD_LENGTH,
  passwordChangeSchema,
} from 'domain/account';
import strings from 'localization/strings';
import {useDispatch} from 'react-redux';
import {getAccountApi} from 'services/account';
import {toast} from 'services/prompts';
import {accountChanged} from 'store/session/slice';

const words = strings.account;

export function EmailSheet({onClose}) {
  const dispatch = useDispatch();
  async function save(db, values) {
    const {account} = await getAccountApi().changeEmail(values);
    dispatch(accountChanged(account));
    toast(account.pendingEmail ? words.linkSent : words.emailChanged);
  }
  return (
    <FormSheet
      title={words.changeEmail}
      schema={emailChangeSchema}
      values={{email: '', password: ''}}
      save={save}
      onClose={onClose}>
      <Small>{words.changeEmailText}</Small>
      <FormField name="email" label={words.newEmail} kind="email" />
      <FormField name="password" label={words.password} kind="password" />
      <ConnectingWhileSaving />
    </FormSheet>
  );
}

export function PasswordSheet({onClose}) {
  return (
    <FormSheet
      title={words.changePassword}
      schema={passwordChangeSchema}
      values={{password: '', newPassword: ''}}
      save={(db, values) => getAccountApi().changePassword(values)}
      onSaved={() => toast(words.passwordChanged)}
      onClose={onClose}>
      <Small>{words.changePasswordText}</Small>
      <FormField
        name="password"
        label={words.currentPassword}
        kind="password"
      />
      <FormField
        name="newPassword"
        label={words.newPassword}
        hint={words.passwordHint(PASSWORD_LENGTH.min)}
        kind="newPassword"
      />
      <ConnectingWhileSaving />
    </FormSheet>
  );
}
