import Button, {Tap} from 'common/Button/Button';
import Card from 'common/Card/Card';
import DateField from 'common/Field/DateField';
import SelectField from 'common/Field/SelectField';
import FormSheet from 'common/Form/FormSheet';
import Icon from 'common/Icon/Icon';
import {Row} from 'common/Layout/Layout';
import GaugeFields, {gaugeForm} from 'containers/RecordFields/GaugeFields';
import {Small} from 'common/Text/Text';
import {formatDay, formatGauge, labels, withGauge} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {useState} from 'react';
import {useTextScale} from 'theme/textScale';
import {useField, useFormPart} from '../formState';
import {isCertDateUnknown, isGaugeLapsed} from '../gaugeState';
import styles from '../styles';

const words = strings.test;

/** The gauge and its certification date, as a field that unfolds the `GaugeCard`. */
export function GaugeSummary({open, onPress}) {
  const {value: certDate, error} = useField('gaugeCertDate');
  const [gauge, lapsed] = useFormPart(state => [
    state.basis.gauge,
    isGaugeLapsed(state),
  ]);
  const name = gauge ? words.gauge(gauge.serial) : words.noGauge;
  const cert = certDate
    ? words.certified(formatDay(certDate))
    : words.notCertified;
  const tone = lapsed ? 'caution' : 'ink';
  return (
    <Tap
      aria-label={`${name}: ${cert}`}
      aria-expanded={open}
      style={[
        styles.gauge,
        {flexBasis: 178 * useTextScale()},
        lapsed && styles.lapsed,
        error && styles.invalid,
      ]}
      onPress={onPress}>
      <Row style={styles.spread}>
        <Small numberOfLines={1}>{name}</Small>
        <Icon
          name={open ? 'chevron-up' : 'chevron-down'}
          size={20}
          tone="muted"
        />
      </Row>
      <Small tone={certDate ? tone : 'placeholder'}>{cert}</Small>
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

export function GaugeCard({edit}) {
  const today = useToday();
  const certDate = useField('gaugeCertDate');
  const {gauge, unknown} = useFormPart(state => ({
    gauge: state.basis.gauge,
    unknown: isCertDateUnknown(state, today),
  }));
  return (
    <Card style={gauge && styles.gaugeCard}>
      <GaugeChoice chosen={gauge} edit={edit} />
      {gauge ? (
        <DateField
          {...certDate}
          label={labels.certDate}
          hint={unknown ? words.certUnknown : undefined}
          reserve={1}
          onChange={gaugeCertDate => edit({gaugeCertDate})}
        />
      ) : null}
    </Card>
  );
}
