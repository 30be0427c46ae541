import Button from 'common/Button/Button';
import {Wrap} from 'common/Layout/Layout';
import {formatDay, recordCalibration, withToday} from 'domain/index';
import {useToday} from 'hooks/useToday';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {toast} from 'services/prompts';
import {updateRecord} from 'services/storage/edits';
import {useTextScale} from 'theme/textScale';
import {useField, useFormPart, useFormStore} from '../formState';
import {getGauge, getOfferedCertDate} from '../gaugeState';
import styles from '../styles';

const words = strings.test;

export function TodayButton({edit}) {
  return (
    <Button
      label={words.today}
      style={styles.today}
      onPress={() => edit(draft => withToday(draft, new Date()))}
    />
  );
}

/** Today, and the next step for the certification date. They go once both dates are set. */
export default function DateButtons({edit, flow, onConfirmed}) {
  const form = useFormStore();
  const today = useToday();
  const scale = useTextScale();
  const write = useWrite();
  const {value: certDate, error} = useField('gaugeCertDate');
  const {gauge, offered, undated} = useFormPart(state => ({
    gauge: getGauge(state),
    offered: getOfferedCertDate(state, today),
    undated: !state.draft.testDate,
  }));

  function confirm(withDate = draft => draft) {
    edit(draft => ({...withDate(draft), gaugeCertDate: offered}));
    onConfirmed();
    const {draft, review} = form.getState();
    // A warning has to stay in sight, and readings that are begun are left alone.
    if (
      draft.testDate &&
      review.warnings.length === 0 &&
      Object.keys(draft.readings).length === 0
    ) {
      flow.begin();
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
      return {label: words.updateGauge, onPress: updateGauge};
    }
    if (!offered || certDate === offered) {
      return null;
    }
    const date = formatDay(offered);
    return undated && !certDate
      ? {
          label: words.setTodayAndConfirm(date),
          onPress: () => confirm(draft => withToday(draft, new Date())),
        }
      : {label: words.confirmCert(date), onPress: confirm};
  }

  const step = chooseStep();
  return step || undated ? (
    <Wrap>
      <TodayButton edit={edit} />
      {step ? (
        <Button
          {...step}
          style={[styles.certButton, {flexBasis: 200 * scale}]}
        />
      ) : null}
    </Wrap>
  ) : null;
}
