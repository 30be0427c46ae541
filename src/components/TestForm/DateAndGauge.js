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
import {memo, useState} from 'react';
import {toast} from 'services/prompts';
import {saveRecord} from 'services/records/edits';
import styles from './styles';

const words = strings.test;

// Each field is memoised on plain values, so typing a reading redraws none of them.

const TestDate = memo(function TestDate({edit, ...props}) {
  const set = testDate => edit({testDate});
  return (
    <DateField
      {...props}
      label={labels.testDate}
      reserve={1}
      onChange={set}
      beside={
        <Button label={words.today} onPress={() => set(dayOf(new Date()))} />
      }
    />
  );
});

const GaugeChoice = memo(function GaugeChoice({
  gauges,
  chosen,
  edit,
  ...props
}) {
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
        {...props}
        label={labels.gauge}
        reserve={1}
        options={offered}
        value={chosen?.id}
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
});

const CertDate = memo(function CertDate({gauge, lapsed, edit, ...props}) {
  const write = useWrite();
  const set = gaugeCertDate => edit({gaugeCertDate});

  async function updateGauge() {
    if (
      await write(saveRecord, 'gauge', {...gauge, lastCalibrated: props.value})
    ) {
      toast(words.gaugeUpdated);
    }
  }

  // One button in one place, so that confirming moves nothing below it.
  function offer() {
    const recorded = gauge.lastCalibrated;
    if (props.value === recorded) {
      return {
        kind: 'settled',
        icon: 'check-circle',
        label: words.certConfirmed(formatDay(recorded)),
        onPress: () => set(recorded),
      };
    }
    return !props.error && props.value > recorded
      ? {icon: 'update', label: words.updateGauge, onPress: updateGauge}
      : {
          label: words.confirmCert(formatDay(recorded)),
          onPress: () => set(recorded),
        };
  }

  return (
    <DateField
      {...props}
      label={labels.certDate}
      reserve={1}
      warnings={[
        !props.error && lapsed && terms.warnings.gaugeOutOfCalibration,
      ]}
      onChange={set}
      below={gauge && <Button {...offer()} />}
    />
  );
});

export default function DateAndGauge({
  draft,
  basis,
  review,
  gauges,
  edit,
  problemOf,
  anchorOf,
}) {
  const field = name => ({
    ref: anchorOf(name),
    error: problemOf(name, draft[name]),
    edit,
  });
  return (
    <Card style={styles.tight}>
      <TestDate {...field('testDate')} value={draft.testDate} />
      <GaugeChoice {...field('gaugeId')} gauges={gauges} chosen={basis.gauge} />
      <CertDate
        {...field('gaugeCertDate')}
        value={draft.gaugeCertDate}
        gauge={gauges.find(gauge => gauge.id === draft.gaugeId)}
        lapsed={review.warnings.includes('gaugeOutOfCalibration')}
      />
    </Card>
  );
}
