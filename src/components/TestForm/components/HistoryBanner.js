import Button from 'common/Button/Button';
import Banner from 'common/Banner/Banner';
import WaitingEmailBanner from 'containers/Sending/WaitingEmailBanner';
import {
  asPlainTest,
  findOpenFailure,
  formatDay,
  isOldFailure,
  listReportsSince,
  makeRetest,
  terms,
} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {useFormPart} from '../formState';

const words = strings.report.form;

/** What has happened to the test that a draft corrects, since the draft was begun. */
export function getCorrectionWarning({draft, basis, current}) {
  if (current.history.findTest(draft.replacesId)?.withdrawal) {
    return words.withdrawnMeanwhile;
  }
  return basis.replacesId === draft.replacesId
    ? null
    : words.correctedMeanwhile(basis.replacesNumber);
}

/** The tests of the device that were recorded while this one waited as a draft. */
export const describeTestsSince = ({draft, current: {history}}) =>
  (draft.replacesId ? [] : listReportsSince(draft, history)).map(it =>
    words.testedSince(
      formatDay(it.testDate),
      terms.results[it.result],
      draft.testDate >= history.latest.testDate,
    ),
  );

function getRetestWarning({draft, basis, current}) {
  if (basis.retestOfId === draft.retestOfId) {
    return null;
  }
  if (current.history.findTest(draft.retestOfId).withdrawal) {
    return words.failureWithdrawn;
  }
  return basis.before
    ? words.failureCorrected(basis.before.number)
    : words.failurePassed;
}

function mayBePlainTest({draft, basis, current}, today) {
  const day = draft.testDate ?? today;
  const failedOn = basis.before.testDate;
  return (
    day < failedOn || isOldFailure(failedOn, day, current.device.intervalMonths)
  );
}

const selectBanner = (state, today) => {
  const {draft, basis, current} = state;
  const failed = findOpenFailure(current.history);
  const isPlain = !basis.before && !basis.replacesId;
  return {
    correctsId: basis.replacesId,
    corrects: basis.replacesNumber,
    retestOf: basis.before?.number,
    mayBePlain: basis.before && mayBePlainTest(state, today),
    failed: isPlain && (draft.testDate ?? today) >= failed?.testDate && failed,
    correctionWarning: getCorrectionWarning(state),
    retestWarning: getRetestWarning(state),
  };
};

/** Names the report that the draft corrects or follows. */
export default function HistoryBanner({edit}) {
  const today = useToday();
  const {
    correctsId,
    corrects,
    retestOf,
    mayBePlain,
    failed,
    correctionWarning,
    retestWarning,
  } = useFormPart(state => selectBanner(state, today));
  return (
    <>
      {retestOf ? (
        <Banner icon="wrench-outline" text={words.retestOf(retestOf)}>
          {mayBePlain ? (
            <Button label={words.notRetest} onPress={() => edit(asPlainTest)} />
          ) : null}
        </Banner>
      ) : null}
      {failed ? (
        <Banner text={words.failedOn(formatDay(failed.testDate))}>
          <Button
            label={words.asRetest}
            onPress={() => edit(draft => makeRetest(failed, draft))}
          />
        </Banner>
      ) : null}
      {retestWarning ? <Banner tone="caution" text={retestWarning} /> : null}
      {corrects ? (
        <Banner
          tone={correctionWarning ? 'caution' : 'neutral'}
          text={correctionWarning ?? words.corrects(corrects)}
        />
      ) : null}
      {correctsId ? (
        <WaitingEmailBanner reportId={correctsId} number={corrects} />
      ) : null}
    </>
  );
}
