import {useNavigation} from '@react-navigation/native';
import DeviceRow from 'containers/DeviceRow/DeviceRow';
import FormField from 'common/Form/FormField';
import {useFieldValues} from 'common/Form/FieldScope';
import Banner from 'common/Banner/Banner';
import {getDefaults, isInspected, labels} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {newId} from 'services/ids';
import {
  findSameSerial,
  readMakesAndModels,
} from 'services/records/entry/devices';
import SuggestingTextField from './SuggestingTextField';
import SizeField from './SizeField';

const words = strings.device;

export const newDevice = fields => ({
  ...getDefaults('device'),
  id: newId(),
  type: null,
  serial: '',
  ...fields,
});

/** Serials do repeat across makes, so this only points it out. */
function SameSerial({inSheet}) {
  const navigation = useNavigation();
  const [id, serial] = useFieldValues('id', 'serial');
  const {data: others = []} = useRead(findSameSerial, {id, serial});
  return others.length > 0 ? (
    <Banner tone="caution" text={words.sameSerial}>
      {others.map(other => (
        <DeviceRow
          key={other.id}
          device={other}
          onPress={
            inSheet
              ? undefined
              : () => navigation.push(ROUTES.device, {deviceId: other.id})
          }
        />
      ))}
    </Banner>
  ) : null;
}

function MakeAndModel() {
  const [make] = useFieldValues('make');
  const {data} = useRead(readMakesAndModels, make);
  return (
    <>
      <FormField
        name="make"
        label={labels.make}
        as={SuggestingTextField}
        suggestions={data?.makes}
        listLabel={words.makes}
      />
      <FormField
        name="model"
        label={labels.model}
        kind="code"
        as={SuggestingTextField}
        suggestions={data?.models}
        listLabel={words.earlierModels}
      />
    </>
  );
}

/** What is read off the device's nameplate. A sheet would cover any screen that it led to. */
export function NameplateFields({inSheet}) {
  const [type] = useFieldValues('type');
  return (
    <>
      <FormField
        name="serial"
        label={labels.serial}
        kind="code"
        required={!isInspected(type)}
      />
      <SameSerial inSheet={inSheet} />
      <MakeAndModel />
      <FormField name="sizeMm" label={labels.size} as={SizeField} />
    </>
  );
}
