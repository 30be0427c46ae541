import Card from 'common/Card/Card';
import {Wrap} from 'common/Layout/Layout';
import Pill, {ResultPill} from 'common/Pill/Pill';
import {Body, Small, Strong} from 'common/Text/Text';
import {
  formatDay,
  formatDevice,
  formatSiteInFull,
  formatSize,
  joinParts,
} from 'domain/index';
import {headings} from 'domain/spreadsheets/index';
import {useRead} from 'hooks/useRead';
import ShowMore from 'common/ShowMore/ShowMore';
import strings from 'localization/strings';
import {View} from 'react-native';
import {readTester} from 'services/records/settings/tester';
import styles from '../styles';

const words = strings.spreadsheets;

/** The date keeps its year, which is what a misread cell most often gets wrong. */
function describeNextTest({archived}, {lastResult, nextDue}) {
  if (archived) {
    return {label: headings.archived, icon: 'archive-outline'};
  }
  if (lastResult === 'fail') {
    return {label: words.needsRetest, icon: 'wrench-outline'};
  }
  const label = nextDue ? strings.due.on(formatDay(nextDue)) : strings.due.none;
  return {label, icon: 'calendar-outline'};
}

function Sample({device, site, customer, dueStatus, unit}) {
  const details = joinParts(
    [
      device.sizeMm && formatSize(device.sizeMm, unit),
      dueStatus.lastTestedOn &&
        words.lastTest(formatDay(dueStatus.lastTestedOn)),
    ],
    ' · ',
  );
  return (
    <View style={styles.sample}>
      <Strong>{formatDevice(device)}</Strong>
      <Body>{customer.name}</Body>
      <Small>{formatSiteInFull(site)}</Small>
      {details ? <Small>{details}</Small> : null}
      <Wrap>
        <Pill {...describeNextTest(device, dueStatus)} />
        <ResultPill result={dueStatus.lastResult} />
      </Wrap>
    </View>
  );
}

/** The new devices as they were read, with dates and sizes spelled out. */
export default function SamplesCard({devices}) {
  const unit = useRead(readTester).data?.unit;
  const added = devices.filter(it => it.isNew);
  return added.length > 0 ? (
    <Card title={words.samples}>
      <ShowMore items={added} atFirst={3}>
        {sample => <Sample key={sample.row} {...sample} unit={unit} />}
      </ShowMore>
    </Card>
  ) : null;
}
