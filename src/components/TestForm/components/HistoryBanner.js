import Button from 'common/Button/Button';
import Banner from 'common/Banner/Banner';
import WaitingEmailBanner from 'containers/Sending/WaitingEmailBanner';
import {
  asPlainTest,
  formatDay,
  formatSite,
  listReportsSince,
  terms,
} from 'domain/index';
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

/** What has happened to the device of a new test, perhaps on another phone. */
export function getDeviceWarning({draft, current, openedAt}) {
  const {device, site, customer} = current;
  if (draft.replacesId) {
    return null;
  }
  if (device.archived) {
    return words.deviceArchived;
  }
  return site.id === openedAt.id && site.customerId === openedAt.customerId
    ? null
    : words.deviceMoved(customer.name, formatSite(site));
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

const selectBanner = state => {
  const {draft, basis} = state;
  return {
    correctsId: basis.replacesId,
    corrects: basis.replacesNumber,
    retestOf: basis.before?.number,
    isBeforeFailure:
      Boolean(draft.testDate) && draft.testDate < basis.before?.testDate,
    correctionWarning: getCorrectionWarning(state),
    retestWarning: getRetestWarning(state),
    deviceWarning: getDeviceWarning(state),
  };
};

/** Names the report that the draft corrects or follows, and what has changed under it. */
export default function HistoryBanner({edit}) {
  const {
    correctsId,
    corrects,
    retestOf,
    isBeforeFailure,
    correctionWarning,
    retestWarning,
    deviceWarning,
  } = useFormPart(selectBanner);
  return (
    <>
      {deviceWarning ? <Banner tone="caution" text={deviceWarning} /> : null}
      {retestOf ? (
        <Banner icon="wrench-outline" text={words.retestOf(retestOf)}>
          {isBeforeFailure ? (
            <Button label={words.notRetest} onPress={() => edit(asPlainTest)} />
          ) : null}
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
