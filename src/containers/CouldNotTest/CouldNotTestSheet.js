import QuickPickField from 'common/Field/QuickPickField';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {Small} from 'common/Text/Text';
import VisitDayField from 'containers/VisitDayField/VisitDayField';
import {skipFormSchemaOn} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {toast} from 'services/prompts';
import {saveSkips} from 'services/records/due/skips';

const words = strings.couldNotTest;

export default function CouldNotTestSheet({siteId, deviceIds, onClose}) {
  const today = useToday();
  const save = (db, values) =>
    saveSkips(db, {...values, siteId, deviceIds, visitedOn: today});
  return (
    <FormSheet
      title={words.title}
      schema={skipFormSchemaOn(today)}
      values={{reason: '', returnOn: null}}
      save={save}
      onSaved={() => toast(words.saved)}
      onClose={onClose}>
      {deviceIds.length > 1 ? (
        <Small>{words.several(deviceIds.length)}</Small>
      ) : null}
      <FormField
        name="reason"
        as={QuickPickField}
        picks={words.reasons}
        keepsTyped
        label={words.reason}
      />
      <FormField
        name="returnOn"
        as={VisitDayField}
        label={words.returnOn}
        hint={words.returnHint}
      />
    </FormSheet>
  );
}
