import UnitCard from 'containers/RecordFields/UnitCard';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import {isInspected} from 'domain/index';
import {useReadBesideDraft} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useEffect, useState} from 'react';
import {readTestStart} from 'services/records/reports/testing';
import TestEditor from './TestEditor';

/** A draft that is already begun keeps its own unit, so the form asks for that itself. */
const needsUnit = ({report, stored, current: {device}}) =>
  !(report.unit || stored || report.replacesId || isInspected(device.type));

/** Finds the draft or its template, and asks for the unit before the first test. */
export default function TestForm({navigation, route}) {
  const {reportId} = route.params;
  const query = useReadBesideDraft(readTestStart, route.params);
  // Once open, the editor holds the draft, and later reads do not disturb it.
  const [start, setStart] = useState(null);
  const status = query.data?.report.status;
  if (!start && status === 'draft' && !needsUnit(query.data)) {
    setStart(query.data);
  }

  const locked = !start && status === 'complete';
  useEffect(() => {
    if (locked) {
      navigation.replace(ROUTES.report, {reportId});
    }
  }, [locked, navigation, reportId]);

  if (start) {
    return <TestEditor start={start} current={(query.data ?? start).current} />;
  }
  if (locked || !isReady(query)) {
    return <LoadingOrErrorScreen title={strings.newTest} query={query} />;
  }
  return (
    <Screen title={strings.newTest}>
      <Scroller>
        <UnitCard unit={null} />
      </Scroller>
    </Screen>
  );
}
