import QuickPickField from 'common/Field/QuickPickField';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {MenuRow} from 'common/Menu/Menu';
import {Small} from 'common/Text/Text';
import {formerSchema} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {useState} from 'react';
import {updateRecord} from 'services/storage/edits';

const words = strings.former;

/** Asks why, and takes a customer or a site off the lists and reminders. */
export default function FormerButton({type, record}) {
  const today = useToday();
  const [asking, setAsking] = useState(false);
  return record.former ? null : (
    <>
      <MenuRow
        icon="account-off-outline"
        label={words.action}
        onPress={() => setAsking(true)}
      />
      {asking ? (
        <FormSheet
          title={words.action}
          action={words.save}
          schema={formerSchema}
          values={{since: today, reason: ''}}
          save={(db, former) => updateRecord(db, type, record.id, {former})}
          onClose={() => setAsking(false)}>
          <Small>{words.note[type]}</Small>
          <FormField
            name="reason"
            label={words.reason}
            as={QuickPickField}
            picks={words.reasons}
            keepsTyped
            required
          />
        </FormSheet>
      ) : null}
    </>
  );
}
