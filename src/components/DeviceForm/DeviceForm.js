import {newDevice} from 'containers/DeviceFields/DeviceFields';
import FormScreen from 'containers/FormScreen/FormScreen';
import Banner from 'common/Banner/Banner';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import {formatSite, formatType, makeDeviceFormSchema} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import pick from 'lodash/pick';
import {ROUTES} from 'navigation/routes';
import {toast} from 'services/prompts';
import {readDevice, saveDevice} from 'services/records/entry/devices';
import {readPlace} from 'services/records/entry/sites';
import DeviceCards from './DeviceCards';

const words = strings.device;

/** What a new device takes from the one just added, or from the one it replaces. */
const KEPT = {
  like: ['type', 'make', 'model', 'sizeMm', 'intervalMonths'],
  replace: [
    'type',
    'sizeMm',
    'locationDesc',
    'hazard',
    'meterNo',
    'protects',
    'intervalMonths',
  ],
};

const TITLES = {edit: words.edit, replace: words.replaceTitle};

function makeValues(mode, siteId, source) {
  if (mode === 'edit') {
    return source;
  }
  const replacesId = mode === 'replace' ? source.id : null;
  return newDevice({...pick(source, KEPT[mode]), siteId, replacesId});
}

/** With a `deviceId`, `mode` says what to do with it: 'edit', 'like' or 'replace'. */
export default function DeviceForm({navigation, route}) {
  const {siteId, deviceId = '', mode} = route.params ?? {};
  const today = useToday();
  const place = useRead(readPlace, siteId);
  const source = useRead(readDevice, deviceId);
  const title = TITLES[mode] ?? words.add;
  const waiting = [place, mode && source].find(it => it && !isReady(it));
  if (waiting) {
    return <LoadingOrErrorScreen title={title} query={waiting} />;
  }
  const editing = mode === 'edit';
  const nextDue = {edit: source.data?.nextDue, replace: today}[mode];
  const addAnother = ({id}) => {
    toast(words.saved);
    navigation.replace(ROUTES.deviceForm, {siteId, deviceId: id, mode: 'like'});
  };
  return (
    <FormScreen
      title={title}
      subtitle={formatSite(place.data.site)}
      schema={makeDeviceFormSchema(today)}
      values={makeValues(mode, siteId, source.data)}
      save={saveDevice}
      onSaved={({id}) =>
        editing
          ? navigation.goBack()
          : navigation.replace(ROUTES.device, {deviceId: id})
      }
      also={!TITLES[mode] && {label: words.saveAndAdd, onSaved: addAnother}}
      removable={editing && {type: 'device', label: words.remove}}>
      {mode === 'replace' ? (
        <Banner
          text={words.replacing(source.data.serial || formatType(source.data))}
        />
      ) : null}
      <DeviceCards
        tested={editing && source.data.tested}
        failed={editing && Boolean(source.data.retestBy)}
        nextDue={nextDue}
      />
    </FormScreen>
  );
}
