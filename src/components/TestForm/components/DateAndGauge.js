import DatePicker from 'common/Field/DatePicker';
import {useAnchor} from 'common/Field/Field';
import FieldMessages from 'common/FieldMessages/FieldMessages';
import {doubtTestDate, labels, terms, withTestDate} from 'domain/index';
import {useClockWarning} from 'hooks/useClockWarning';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {useState} from 'react';
import {View} from 'react-native';
import {useField, useFormPart} from '../formState';
import {isGaugeLapsed, needsGaugeFields} from '../gaugeState';
import styles from '../styles';
import DateButtons, {TodayButton} from './DateButtons';
import {GaugeCard, GaugeSummary} from './Gauge';

const words = strings.test;

/** The test date beside the gauge and its date. An `inspected` device has no gauge. */
export default function DateAndGauge({inspected, edit, flow}) {
  const today = useToday();
  const {value, error} = useField('testDate');
  const {daysAgo, lapsed, needed} = useFormPart(state => ({
    daysAgo: doubtTestDate(state.draft, today),
    lapsed: isGaugeLapsed(state),
    needed: !inspected && needsGaugeFields(state, today),
  }));
  const [open, setOpen] = useState(false);
  if (needed && !open) {
    setOpen(true);
  }
  return (
    <View
      ref={useAnchor(flow.getAnchor('dates'))}
      collapsable={false}
      style={styles.dates}>
      <View style={styles.block}>
        <DatePicker
          captioned
          label={labels.testDate}
          value={value}
          invalid={Boolean(error)}
          onChange={day => edit(draft => withTestDate(draft, day))}
          beside={
            inspected ? (
              <TodayButton edit={edit} />
            ) : (
              <GaugeSummary open={open} onPress={() => setOpen(!open)} />
            )
          }
        />
        {open && !inspected ? <GaugeCard edit={edit} /> : null}
        {inspected ? null : (
          <DateButtons
            edit={edit}
            flow={flow}
            onConfirmed={() => setOpen(false)}
          />
        )}
      </View>
      <FieldMessages
        reserve={1}
        error={error}
        warnings={[
          useClockWarning(),
          !error && daysAgo && words.oldDate(daysAgo),
          lapsed && terms.warnings.gaugeOutOfCalibration,
        ]}
      />
    </View>
  );
}
