import {formatDay, formatShortDay, isFormerPlace, terms} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import Pill, {DraftPill, DuePill} from 'common/Pill/Pill';

const words = strings.due;

/** A failed device is shown by its retest deadline, not by next year's date. */
export function RetestPill({device: {lastTestedOn, retestBy}, ...props}) {
  const today = useToday();
  const describe = retestBy < today ? words.retestLate : words.retestBy;
  return (
    <Pill
      tone="fail"
      label={describe(
        lastTestedOn && formatShortDay(lastTestedOn, today),
        formatShortDay(retestBy, today),
      )}
      {...props}
    />
  );
}

function LastTestPill({device: {lastResult, lastTestedOn}, ...props}) {
  if (lastResult) {
    return (
      <Pill label={terms.results[lastResult]} tone={lastResult} {...props} />
    );
  }
  return lastTestedOn ? (
    <Pill
      label={words.testedOn(formatDay(lastTestedOn))}
      icon="history"
      {...props}
    />
  ) : null;
}

function DueStatusPills({device, ...props}) {
  const isOffLists = device.archived || isFormerPlace(device);
  if (device.retestBy && !isOffLists) {
    return <RetestPill device={device} {...props} />;
  }
  return (
    <>
      {isOffLists ? (
        <Pill
          label={
            device.archived ? strings.device.archived : strings.former.action
          }
          icon="archive-outline"
          {...props}
        />
      ) : (
        <DuePill dueOn={device.nextDue} {...props} />
      )}
      <LastTestPill device={device} {...props} />
    </>
  );
}

/** Where a listed device stands: when it is due, its last test, and any draft. */
export default function DevicePills({device, ...props}) {
  return (
    <>
      <DueStatusPills device={device} {...props} />
      {device.hasDraft ? <DraftPill {...props} /> : null}
    </>
  );
}
