import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import BypassCard from 'containers/DeviceFields/BypassCard';
import {NameplateFields} from 'containers/DeviceFields/DeviceFields';
import TypeFields from 'containers/DeviceFields/TypeFields';
import {labels, makeDeviceFormSchema} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {saveDevice} from 'services/records/entry/devices';
import {useFormPart} from '../formState';

/** Corrects what is checked on site, over the form. */
export default function DeviceSheet({onClose}) {
  const device = useFormPart(({current}) => current.device);
  return (
    <FormSheet
      title={strings.device.edit}
      schema={makeDeviceFormSchema(useToday())}
      values={device}
      save={saveDevice}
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
