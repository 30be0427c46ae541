import Pill from 'common/Pill/Pill';
import strings from 'localization/strings';
import DeadlinePill from './DeadlinePill';

const words = strings.filing;

/** What sets a report apart from the others that its authority is owed. */
export default function OwedPills({report, authority}) {
  if (report.delivery.authority === 'waiting') {
    return <Pill icon="clock-outline" label={words.states.authority.waiting} />;
  }
  return (
    <>
      <DeadlinePill report={report} authority={authority} />
      {report.namesAnother.authority ? (
        <Pill tone="caution" label={words.forAnother} />
      ) : null}
    </>
  );
}
