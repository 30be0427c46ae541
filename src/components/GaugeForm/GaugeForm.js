import Card from 'common/Card/Card';
import ChoiceField from 'common/Field/ChoiceField';
import FormField from 'common/Form/FormField';
import FormScreen from 'containers/FormScreen/FormScreen';
import GaugeFields, {gaugeForm} from 'containers/RecordFields/GaugeFields';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {readRecord} from 'services/storage/reads';
import PastCalibrations from './PastCalibrations';

const words = strings.gauge;

const STATUSES = [
  {value: true, label: words.active},
  {value: false, label: words.retired},
];

export default function GaugeForm({navigation, route}) {
  const {gaugeId} = route.params ?? {};
  const stored = useRead(readRecord, 'gauge', gaugeId);
  if (gaugeId && !isReady(stored)) {
    return <LoadingOrErrorScreen title={words.edit} query={stored} />;
  }
  return (
    <FormScreen
      {...gaugeForm(stored.data)}
      onSaved={() => navigation.goBack()}
      removable={gaugeId && {type: 'gauge', label: words.remove}}>
      <Card>
        <GaugeFields>
          <PastCalibrations stored={stored.data?.lastCalibrated} />
        </GaugeFields>
        {gaugeId ? (
          <FormField
            name="active"
            as={ChoiceField}
            label={words.status}
            options={STATUSES}
          />
        ) : null}
      </Card>
    </FormScreen>
  );
}
