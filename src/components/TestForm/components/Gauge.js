import Button, {Tap} from 'common/Button/Button';
import DateField from 'common/Field/DateField';
import SelectField from 'common/Field/SelectField';
import FormSheet from 'common/Form/FormSheet';
import Icon from 'common/Icon/Icon';
import {Grow, Wrap} from 'common/Layout/Layout';
import GaugeFields, {gaugeForm} from 'containers/RecordFields/GaugeFields';
import {Small, Strong} from 'common/Text/Text';
import {formatDay, formatGauge, labels, withGauge} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {useState} from 'react';
import {useField, useFormPart} from '../formState';
import {getOfferedCertDate} from '../gaugeState';
import styles from '../styles';

const words = strings.test;

function Summary({gauge, certDate, onPress}) {
  return (
    <Tap
      aria-label={`${labels.gauge}: ${formatGauge(gauge)}`}
      aria-expanded={false}
      style={styles.summary}
      onPress={onPress}>
      <Icon name="gauge" tone="muted" />
      <Grow>
        {/* Two texts, so that a long name wraps before its serial and not within it. */}
        <Wrap style={styles.gaugeName}>
          {gauge.make ? <Strong>{`${gauge.make} · `}</Strong> : null}
          <Strong>{gauge.serial}</Strong>
        </Wrap>
        <Small>
          {certDate ? words.certified(formatDay(certDate)) : words.notCertified}
        </Small>
      </Grow>
      <Icon name="chevron-down" tone="muted" />
    </Tap>
  );
}

function GaugeChoice({chosen, edit}) {
  const field = useField('gaugeId');
  const gauges = useFormPart(({current}) => current.gauges);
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
        {...field}
        label={labels.gauge}
        options={offered}
        onChange={choose}
      />
      <Button
        kind="small"
        icon="plus"
        label={strings.addNew}
        style={styles.start}
        onPress={() => setAdding(true)}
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

/** The gauge and its certification date: two lines, until they are tapped or need attention. */
export default function Gauge({edit}) {
  const today = useToday();
  const cert = useField('gaugeCertDate');
  const {gauge, unknown} = useFormPart(state => ({
    gauge: state.basis.gauge,
    unknown: !state.draft.gaugeCertDate && !getOfferedCertDate(state, today),
  }));
  const [open, setOpen] = useState(false);
  if (!open && (!gauge || unknown || cert.error)) {
    setOpen(true);
  }
  if (!open) {
    return (
      gauge && (
        <Summary
          gauge={gauge}
          certDate={cert.value}
          onPress={() => setOpen(true)}
        />
      )
    );
  }
  return (
    <>
      <GaugeChoice chosen={gauge} edit={edit} />
      <DateField
        {...cert}
        label={labels.certDate}
        hint={gauge && unknown ? words.certUnknown : undefined}
        reserve={1}
        onChange={gaugeCertDate => edit({gaugeCertDate})}
      />
    </>
  );
}
