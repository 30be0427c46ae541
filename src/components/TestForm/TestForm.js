import UnitCard from 'containers/RecordFields/UnitCard';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import {isInspected} from 'domain/index';
import {useReadBesideDraft} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useEffect, useState} from 'react';
import {readCurrent, readTestStart} from 'services/records/reports/testing';
import TestEditor from './TestEditor';

/** A draft that is already begun keeps its own unit, so the form asks for that itself. */
const needsUnit = ({report, stored}, {device}) =>
  !(report.unit || stored || report.replacesId || isInspected(device.type));

/** Finds the draft or its template, and asks for the unit before the first test. */
export default function TestForm({navigation, route}) {
  const {reportId, deviceId = ''} = route.params;
  const start = useReadBesideDraft(readTestStart, {...route.params, deviceId});
  const current = useReadBesideDraft(readCurrent, deviceId);
  // Once open, the editor holds the draft, and later reads do not disturb it.
  const [opened, setOpened] = useState(null);
  const report = start.data?.report;
  if (
    !opened &&
    current.data &&
    report?.status === 'draft' &&
    !needsUnit(start.data, current.data)
  ) {
    setOpened({start: start.data, current: current.data});
  }

  const locked = !opened && report?.status === 'complete';
  useEffect(() => {
    if (locked) {
      navigation.replace(ROUTES.report, {reportId});
    }
  }, [locked, navigation, reportId]);

  if (opened) {
    return (
      <TestEditor
        start={opened.start}
        current={current.data ?? opened.current}
      />
    );
  }
  const waiting = [current, start].find(query => !isReady(query));
  if (waiting || locked) {
    return (
      <LoadingOrErrorScreen title={strings.newTest} query={waiting ?? {}} />
    );
  }
  return (
    <Screen title={strings.newTest}>
      <Scroller>
        <UnitCard unit={null} />
      </Scroller>
    </Screen>
  );
}
