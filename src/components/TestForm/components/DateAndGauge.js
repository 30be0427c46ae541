import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import DateField from 'common/Field/DateField';
import {useAnchor} from 'common/Field/Field';
import FieldMessages from 'common/FieldMessages/FieldMessages';
import {
  doubtTestDate,
  labels,
  terms,
  withTestDate,
  withToday,
} from 'domain/index';
import {useClockWarning} from 'hooks/useClockWarning';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {View} from 'react-native';
import {useField, useFormPart} from '../formState';
import styles from '../styles';
import CertButton from './CertButton';
import Gauge from './Gauge';

const words = strings.test;

function TestDate({ref, edit}) {
  const field = useField('testDate');
  const today = useToday();
  const daysAgo = useFormPart(({draft}) => doubtTestDate(draft, today));
  return (
    <DateField
      ref={ref}
      {...field}
      label={labels.testDate}
      reserve={1}
      warnings={[
        useClockWarning(),
        !field.error && daysAgo && words.oldDate(daysAgo),
      ]}
      onChange={day => edit(draft => withTestDate(draft, day))}
      beside={
        <Button
          label={words.today}
          onPress={() => edit(draft => withToday(draft, new Date()))}
        />
      }
    />
  );
}

export default function DateAndGauge({edit, flow}) {
  const lapsed = useFormPart(({review}) =>
    review.warnings.includes('gaugeOutOfCalibration'),
  );
  return (
    <Card style={styles.dates}>
      <TestDate ref={flow.getAnchor('testDate')} edit={edit} />
      <View
        ref={useAnchor(flow.getAnchor('gaugeId'))}
        collapsable={false}
        style={styles.gauge}>
        <Gauge edit={edit} />
        <CertButton edit={edit} flow={flow} />
        <FieldMessages
          reserve={1}
          warnings={[lapsed && terms.warnings.gaugeOutOfCalibration]}
        />
      </View>
    </Card>
  );
}
