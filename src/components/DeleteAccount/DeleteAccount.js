import Card from 'common/Card/Card';
import {ConnectingWhileSaving} from 'common/Connecting/Connecting';
import Menu from 'common/Menu/Menu';
import ExportButtons from 'containers/ExportButtons/ExportButtons';
import FormField from 'common/Form/FormField';
import FormScreen from 'containers/FormScreen/FormScreen';
import Banner from 'common/Banner/Banner';
import {Body} from 'common/Text/Text';
import {deletionSchema} from 'domain/account';
import strings from 'localization/strings';
import {useDispatch, useSelector} from 'react-redux';
import {getAccountApi} from 'services/account';
import {selectSession, sessionEnded} from 'store/session/slice';

const words = strings.account;

export default function DeleteAccount() {
  const dispatch = useDispatch();
  const {account} = useSelector(selectSession);
  return (
    <FormScreen
      title={words.delete}
      subtitle={account?.email}
      action={words.deleteAction}
      failureTitle={words.notDeleted}
      schema={deletionSchema}
      values={{password: ''}}
      save={(db, values) => getAccountApi().deleteAccount(values)}
      onSaved={() => dispatch(sessionEnded('deleted'))}>
      <Banner tone="caution" title={words.forGood} text={words.deleteText} />
      <Card title={words.exportFirst}>
        <Body tone="muted">{words.exportText}</Body>
        <Menu inCard>
          <ExportButtons />
        </Menu>
      </Card>
      <Card>
        <FormField name="password" label={words.password} kind="password" />
      </Card>
      <ConnectingWhileSaving />
    </FormScreen>
  );
}
