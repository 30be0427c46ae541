import Pill, {DraftPill, resultLook, ResultPill} from 'common/Pill/Pill';
import DeliveryPills from 'containers/Sending/DeliveryPills';
import {printed, terms} from 'domain/index';
import strings from 'localization/strings';

const words = strings.report;

const STATE_ICONS = {replaced: 'file-replace-outline', withdrawn: 'cancel'};

/** Says that a report is replaced or withdrawn. */
export function StatePill({state}) {
  return (
    <Pill
      tone="caution"
      icon={STATE_ICONS[state]}
      label={printed.states[state]}
    />
  );
}

/** Only a result that counts has its colour; a draft that would fail is red too. */
export default function ReportPills({report, resultOnly}) {
  const {state, result, outdated, owed, untold} = report;
  const {icon} = resultLook(result);
  if (state === 'draft') {
    return (
      <>
        {resultOnly ? null : <DraftPill />}
        <Pill
          icon={icon}
          tone={result === 'fail' ? 'fail' : 'neutral'}
          label={words.draftResults[result]}
        />
      </>
    );
  }
  return state === 'standing' ? (
    <>
      <ResultPill result={result} />
      {outdated ? <Pill tone="caution" label={words.outdated} /> : null}
      {resultOnly ? null : <DeliveryPills report={report} />}
    </>
  ) : (
    <>
      <StatePill state={state} />
      <Pill icon={icon} label={terms.results[result]} />
      {!resultOnly && owed.holders.length + untold.length > 0 ? (
        <DeliveryPills report={report} />
      ) : null}
    </>
  );
}
