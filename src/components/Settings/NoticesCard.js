import {useNavigation} from '@react-navigation/native';
import Card from 'common/Card/Card';
import Menu, {MenuRow} from 'common/Menu/Menu';
import WordingSheet from 'containers/Notices/WordingSheet';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';

const words = strings.notices;

export default function NoticesCard({tester}) {
  const navigation = useNavigation();
  const [editing, setEditing] = useState(false);
  return (
    <Card title={words.title}>
      <Menu inCard>
        <MenuRow
          icon="pencil"
          label={words.wording.edit}
          onPress={() => setEditing(true)}
        />
        <MenuRow
          icon="email-outline"
          label={words.log}
          onPress={() => navigation.navigate(ROUTES.notices)}
        />
      </Menu>
      {editing ? (
        <WordingSheet tester={tester} onClose={() => setEditing(false)} />
      ) : null}
    </Card>
  );
}
