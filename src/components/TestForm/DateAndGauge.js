import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import DateField from 'common/Field/DateField';
import SelectField from 'common/Field/SelectField';
import FormSheet from 'common/Form/FormSheet';
import GaugeFields, {gaugeForm} from 'common/RecordFields/GaugeFields';
import {
  dayOf,
  formatDay,
  formatGauge,
  labels,
  terms,
  withGauge,
} from 'domain/index';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {useState} from 'react';
import {toast} from 'services/prompts';
import {updateRecord} from 'services/records/edits';
import {problemOf, useFormPart} from './formState';
import styles from './styles';

const words = strings.test;

const useField = name =>
  useFormPart(state => ({
    value: state.draft[name],
    error: problemOf(state, name, state.draft[name]),
  }));

function TestDate({ref, edit}) {
  const field = useField('testDate');
  const set = testDate => edit({testDate});
  return (
    <DateField
      ref={ref}
      {...field}
      label={labels.testDate}
      reserve={1}
      onChange={set}
      beside={
        <Button label={words.today} onPress={() => set(dayOf(new Date()))} />
      }
    />
  );
}

function GaugeChoice({ref, edit}) {
  const field = useField('gaugeId');
  const [gauges, chosen] = useFormPart(({current, basis}) => [
    current.gauges,
    basis.gauge,
  ]);
  const [adding, setAdding] = useState(false);
  const choose = id => edit(draft => withGauge(draft, id));
  // The chosen gauge stays on offer, as the report has it, even once retired.
  const offered = gauges
    .filter(gauge => gauge.active || gauge.id === chosen?.id)
    .map(gauge => ({
      value: gauge.id,
      label: formatGauge(gauge.id === chosen?.id ? chosen : gauge),
    }));
  return (
    <>
      <SelectField
        ref={ref}
        {...field}
        label={labels.gauge}
        reserve={1}
        options={offered}
        onChange={choose}
        beside={
          <Button label={strings.addNew} onPress={() => setAdding(true)} />
        }
      />
      {adding ? (
        <FormSheet
          {...gaugeForm()}
          onSaved={({id}) => choose(id)}
          onClose={() => setAdding(false)}>
          <GaugeFields />
        </FormSheet>
      ) : null}
    </>
  );
}

function CertDate({ref, edit}) {
  const field = useField('gaugeCertDate');
  const {gauge, lapsed} = useFormPart(({draft, current, review}) => ({
    gauge: current.gauges.find(({id}) => id === draft.gaugeId),
    lapsed: review.warnings.includes('gaugeOutOfCalibration'),
  }));
  const write = useWrite();
  const set = gaugeCertDate => edit({gaugeCertDate});

  async function updateGauge() {
    if (
      await write(updateRecord, 'gauge', gauge.id, {
        lastCalibrated: field.value,
      })
    ) {
      toast(words.gaugeUpdated);
    }
  }

  // One button in one place, so that confirming moves nothing below it.
  function offer() {
    const recorded = gauge.lastCalibrated;
    if (field.value === recorded) {
      return {
        kind: 'settled',
        icon: 'check-circle',
        label: words.certConfirmed(formatDay(recorded)),
        onPress: () => set(recorded),
      };
    }
    return !field.error && field.value > recorded
      ? {icon: 'update', label: words.updateGauge, onPress: updateGauge}
      : {
          label: words.confirmCert(formatDay(recorded)),
          onPress: () => set(recorded),
        };
  }

  return (
    <DateField
      ref={ref}
      {...field}
      label={labels.certDate}
      reserve={1}
      warnings={[
        !field.error && lapsed && terms.warnings.gaugeOutOfCalibration,
      ]}
      onChange={set}
      below={gauge && <Button {...offer()} />}
    />
  );
}

export default function DateAndGauge({edit, anchorOf}) {
  return (
    <Card style={styles.tight}>
      <TestDate ref={anchorOf('testDate')} edit={edit} />
      <GaugeChoice ref={anchorOf('gaugeId')} edit={edit} />
      <CertDate ref={anchorOf('gaugeCertDate')} edit={edit} />
    </Card>
  );
}
