import Button from 'common/Button/Button';
import Card, {Fact} from 'common/Card/Card';
import Bound from 'common/Form/Bound';
import FormSheet from 'common/Form/FormSheet';
import {testerSchema} from 'domain/index';
import strings from 'localization/strings';
import {useState} from 'react';
import {updateTester} from 'services/records/settings';

const words = strings.reminders;

const schema = testerSchema.pick({leadDays: true});

export default function RemindersCard({tester}) {
  const [editing, setEditing] = useState(false);
  return (
    <Card
      title={words.title}
      aside={
        <Button
          kind="plain"
          label={strings.edit}
          aria-label={words.edit}
          onPress={() => setEditing(true)}
        />
      }>
      <Fact label={words.lead} value={words.leadValue(tester.leadDays)} />
      {editing ? (
        <FormSheet
          title={words.title}
          schema={schema}
          values={tester}
          save={updateTester}
          onClose={() => setEditing(false)}>
          <Bound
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
