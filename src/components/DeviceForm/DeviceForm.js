import FormScreen from 'common/Form/FormScreen';
import Notice from 'common/Notice/Notice';
import {isReady, UnreadyScreen} from 'common/Screen/Unready';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import pick from 'lodash/pick';
import {ROUTES} from 'navigation/routes';
import {deviceSchema, formatSite} from 'domain/index';
import {newId} from 'services/ids';
import {toast} from 'services/prompts';
import {readDevice, saveDevice} from 'services/records/devices';
import {readPlace} from 'services/records/sites';
import DeviceFields from './DeviceFields';

const words = strings.device;

const BLANK = {
  type: null,
  make: '',
  model: '',
  serial: '',
  sizeMm: null,
  locationDesc: '',
  hazard: null,
  installDate: null,
  meterNo: '',
  enteredDue: null,
};

/** What a new device takes from the one just added, or from the one it replaces. */
const KEPT = {
  like: ['type', 'make', 'model', 'sizeMm'],
  replace: ['type', 'sizeMm', 'locationDesc', 'hazard', 'meterNo'],
};

const TITLES = {edit: words.edit, replace: words.replaceTitle};

function valuesFor(mode, siteId, source) {
  if (mode === 'edit') {
    return source;
  }
  const replacesId = mode === 'replace' ? source.id : null;
  return {
    id: newId(),
    siteId,
    ...BLANK,
    ...pick(source, KEPT[mode]),
    replacesId,
  };
}

/** With a `deviceId`, `mode` says what to do with it: 'edit', 'like' or 'replace'. */
export default function DeviceForm({navigation, route}) {
  const {siteId, deviceId = '', mode} = route.params ?? {};
  const place = useRead(readPlace, siteId);
  const source = useRead(readDevice, deviceId);
  const title = TITLES[mode] ?? words.add;
  const waiting = [place, mode && source].find(it => it && !isReady(it));
  if (waiting) {
    return <UnreadyScreen title={title} query={waiting} />;
  }
  const editing = mode === 'edit';
  const addAnother = ({id}) => {
    toast(words.saved);
    navigation.replace(ROUTES.deviceForm, {siteId, deviceId: id, mode: 'like'});
  };
  return (
    <FormScreen
      title={title}
      subtitle={formatSite(place.data.site)}
      schema={deviceSchema}
      values={valuesFor(mode, siteId, source.data)}
      save={saveDevice}
      onSaved={({id}) =>
        editing
          ? navigation.goBack()
          : navigation.replace(ROUTES.device, {deviceId: id})
      }
      also={!TITLES[mode] && {label: words.saveAndAdd, onSaved: addAnother}}
      removable={editing && {type: 'device', label: words.remove, screens: 2}}>
      {mode === 'replace' ? (
        <Notice text={words.replacing(source.data.serial)} />
      ) : null}
      <DeviceFields tested={editing && source.data.tested} />
    </FormScreen>
  );
}
