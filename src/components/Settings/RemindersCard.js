import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import Card, {Fact} from 'common/Card/Card';
import {Toggle} from 'common/Choices/Choices';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import PermissionButton from 'containers/PermissionButton/PermissionButton';
import {Small} from 'common/Text/Text';
import {testerSchema} from 'domain/index';
import {useMailObstacle} from 'hooks/useMailObstacle';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {updateTester} from 'services/records/settings/tester';
import {selectReminders} from 'store/reminders/slice';

const words = strings.reminders;

const schema = testerSchema.pick({leadDays: true});

export default function RemindersCard({tester}) {
  const [editing, setEditing] = useState(false);
  const {permission} = useSelector(selectReminders);
  const obstacle = useMailObstacle();
  const write = useWrite();
  return (
    <Card
      title={words.title}
      aside={
        <Button
          kind="small"
          label={strings.edit}
          aria-label={words.edit}
          onPress={() => setEditing(true)}
        />
      }>
      <Fact label={words.lead} value={words.leadValue(tester.leadDays)} />
      <Fact label={words.notifications} value={words.statuses[permission]} />
      {permission === 'unsupported' ? (
        <Small>{words.inBrowser}</Small>
      ) : (
        <PermissionButton permission={permission} />
      )}
      {obstacle === 'noMail' ? null : (
        <Toggle
          label={words.digest}
          checked={tester.emailDigest}
          onPress={() =>
            write(updateTester, {emailDigest: !tester.emailDigest})
          }
        />
      )}
      {obstacle ? (
        <Banner tone="caution" text={words.obstacles[obstacle]} />
      ) : (
        <Small>{words.digestHint}</Small>
      )}
      {editing ? (
        <FormSheet
          title={words.title}
          schema={schema}
          values={tester}
          save={updateTester}
          onClose={() => setEditing(false)}>
          <FormField
            name="leadDays"
            kind="whole"
            label={words.leadDays}
            hint={words.leadDaysHint}
          />
        </FormSheet>
      ) : null}
    </Card>
  );
}
