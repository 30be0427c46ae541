import {useNavigation} from '@react-navigation/native';
import Card from 'common/Card/Card';
import DeviceRow from 'common/DeviceRow/DeviceRow';
import DateField from 'common/Field/DateField';
import DropDown from 'common/Field/DropDown';
import SelectField from 'common/Field/SelectField';
import TextField from 'common/Field/TextField';
import Bound from 'common/Form/Bound';
import Notice from 'common/Notice/Notice';
import {formatSize, labels, SIZES_MM, terms} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useWatch} from 'react-hook-form';
import {findSameSerial, readMakesAndModels} from 'services/records/devices';

const words = strings.device;

const optionsOf = names =>
  Object.entries(names).map(([value, label]) => ({value, label}));
const TYPES = optionsOf(terms.deviceTypes);
const HAZARDS = optionsOf(terms.hazards);
const SIZES = SIZES_MM.map(value => ({value, label: formatSize(value)}));

/** Free text, with a drop-down of what was entered before. */
function RememberedField({earlier = [], listLabel, ...props}) {
  const options = earlier.map(name => ({value: name, label: name}));
  return (
    <TextField
      {...props}
      beside={
        options.length > 0 && (
          <DropDown
            compact
            label={listLabel}
            options={options}
            onChange={props.onChange}
          />
        )
      }
    />
  );
}

function MakeAndModel() {
  const {data} = useRead(readMakesAndModels, useWatch({name: 'make'}));
  return (
    <>
      <Bound
        name="make"
        label={labels.make}
        as={RememberedField}
        earlier={data?.makes}
        listLabel={words.earlierMakes}
      />
      <Bound
        name="model"
        label={labels.model}
        kind="code"
        as={RememberedField}
        earlier={data?.models}
        listLabel={words.earlierModels}
      />
    </>
  );
}

/** Serials do repeat across makes, so this only points it out. */
function SameSerial() {
  const navigation = useNavigation();
  const [id, serial] = useWatch({name: ['id', 'serial']});
  const {data: others = []} = useRead(findSameSerial, {id, serial});
  return others.length > 0 ? (
    <Notice tone="caution" text={words.sameSerial}>
      {others.map(other => (
        <DeviceRow
          key={other.id}
          device={other}
          onPress={() => navigation.push(ROUTES.device, {deviceId: other.id})}
        />
      ))}
    </Notice>
  ) : null;
}

function DueField({value, onChange, ...props}) {
  const enteredOn = useToday();
  return (
    <DateField
      {...props}
      optional
      value={value?.dueOn}
      onChange={dueOn => onChange(dueOn && {dueOn, enteredOn})}
    />
  );
}

export default function DeviceFields({tested}) {
  return (
    <>
      <Card>
        <Bound
          name="type"
          label={labels.type}
          as={SelectField}
          options={TYPES}
          disabled={tested}
          hint={tested && words.typeFixed}
        />
        <MakeAndModel />
        <Bound name="serial" label={labels.serial} kind="code" />
        <SameSerial />
        <Bound
          name="sizeMm"
          label={labels.size}
          as={SelectField}
          options={SIZES}
          optional
        />
      </Card>
      <Card>
        <Bound name="locationDesc" label={labels.location} kind="sentence" />
        <Bound
          name="hazard"
          label={labels.hazard}
          as={SelectField}
          options={HAZARDS}
          optional
        />
        <Bound
          name="installDate"
          label={labels.installDate}
          as={DateField}
          optional
        />
        <Bound name="meterNo" label={labels.meterNo} kind="code" />
        {tested ? null : (
          <Bound
            name="enteredDue"
            label={words.nextDue}
            hint={words.nextDueHint}
            as={DueField}
          />
        )}
      </Card>
    </>
  );
}
