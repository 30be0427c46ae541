import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import BypassCard from 'containers/DeviceFields/BypassCard';
import {NameplateFields} from 'containers/DeviceFields/DeviceFields';
import TypeFields from 'containers/DeviceFields/TypeFields';
import {labels, makeDeviceFormSchema, withHeader} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import pick from 'lodash/pick';
import {saveDevice} from 'services/records/entry/devices';
import {useFormPart} from '../formState';

const PRINTED_FIELDS = [
  'type',
  'typeName',
  'serial',
  'make',
  'model',
  'sizeMm',
  'locationDesc',
  'meterNo',
  'bypass',
];

/** Corrects what is checked on site, over the form. */
export default function DeviceSheet({edit, onClose}) {
  const [device, header] = useFormPart(({current, draft}) => [
    current.device,
    draft.frozen.header,
  ]);

  // A test reads the device afresh, but a correction has its own copy.
  function takeIntoCorrection(saved) {
    const corrected = {...header.device, ...pick(saved, PRINTED_FIELDS)};
    edit(draft => withHeader(draft, {...header, device: corrected}));
  }

  return (
    <FormSheet
      title={strings.device.edit}
      schema={makeDeviceFormSchema(useToday())}
      values={device}
      save={saveDevice}
      onSaved={header && takeIntoCorrection}
      onClose={onClose}>
      <TypeFields />
      <NameplateFields inSheet />
      <FormField name="locationDesc" label={labels.location} kind="sentence" />
      <FormField name="meterNo" label={labels.meterNo} kind="code" />
      <FormField name="notes" label={labels.deviceNotes} kind="note" />
      <BypassCard />
    </FormSheet>
  );
}
