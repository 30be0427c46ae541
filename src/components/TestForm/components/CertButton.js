import Button from 'common/Button/Button';
import {formatDay, recordCalibration, withToday} from 'domain/index';
import {useToday} from 'hooks/useToday';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import noop from 'lodash/noop';
import {toast} from 'services/prompts';
import {updateRecord} from 'services/storage/edits';
import {useField, useFormPart, useFormStore} from '../formState';
import {getGauge, getOfferedCertDate} from '../gaugeState';
import styles from '../styles';

const words = strings.test;

/** The next step for the certification date. It is one button in one place, so that a tap moves nothing. */
export default function CertButton({edit, flow}) {
  const form = useFormStore();
  const today = useToday();
  const write = useWrite();
  const {value: certDate, error} = useField('gaugeCertDate');
  const {gauge, offered, undated} = useFormPart(state => ({
    gauge: getGauge(state),
    offered: getOfferedCertDate(state, today),
    undated: !state.draft.testDate,
  }));

  function confirm(withDate = draft => draft) {
    edit(draft => ({...withDate(draft), gaugeCertDate: offered}));
    const {draft, review} = form.getState();
    // A warning has to stay in sight, and readings that are begun are left alone.
    if (
      draft.testDate &&
      review.warnings.length === 0 &&
      Object.keys(draft.readings).length === 0
    ) {
      flow.next();
    }
  }

  async function updateGauge() {
    if (
      await write(
        updateRecord,
        'gauge',
        gauge.id,
        recordCalibration(gauge, certDate),
      )
    ) {
      toast(words.gaugeUpdated);
    }
  }

  function chooseStep() {
    if (!error && certDate > gauge?.lastCalibrated) {
      return {icon: 'update', label: words.updateGauge, onPress: updateGauge};
    }
    if (!offered) {
      return null;
    }
    const date = formatDay(offered);
    if (certDate === offered) {
      return {
        tone: 'pass',
        icon: 'check-circle',
        label: words.certConfirmed(date),
        onPress: noop,
      };
    }
    return undated && !certDate
      ? {
          icon: 'calendar-check',
          label: words.setTodayAndConfirm(date),
          onPress: () => confirm(draft => withToday(draft, new Date())),
        }
      : {label: words.confirmCert(date), onPress: confirm};
  }

  const step = chooseStep();
  return step && <Button {...step} style={styles.certButton} />;
}
