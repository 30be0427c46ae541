import Card from 'common/Card/Card';
import {Chip} from 'common/Choices/Choices';
import {Wrap} from 'common/Layout/Layout';
import {
  hasBypass,
  labels,
  printed,
  SHUT_OFFS,
  terms,
  withRepair,
} from 'domain/index';
import strings from 'localization/strings';
import styles from '../styles';
import ChoiceField from './ChoiceField';
import DraftText from './DraftText';

const words = strings.test;

const SHUT_OFF_MARKS = [
  {value: 'held', label: terms.marks.held, tone: 'pass'},
  {value: 'leaked', label: terms.marks.leaked, tone: 'caution'},
];

/** The findings that Complete does not need. */
export default function Extras({device, edit, flow}) {
  return (
    <Card title={words.optional} style={styles.snug}>
      {hasBypass(device.type) ? (
        <DraftText
          name="bypassMeterReading"
          kind="decimal"
          label={printed.bypassMeterReading}
          edit={edit}
        />
      ) : null}
      <DraftText
        ref={flow.getAnchor('repairs')}
        name="repairs"
        kind="note"
        label={labels.repairs}
        edit={edit}
      />
      <Wrap>
        {words.repairPicks.map(repair => (
          <Chip
            key={repair}
            icon="plus"
            label={repair}
            onPress={() => edit(draft => withRepair(draft, repair))}
          />
        ))}
      </Wrap>
      {SHUT_OFFS.map(name => (
        <ChoiceField
          key={name}
          name={name}
          label={terms.shutOffs[name]}
          options={SHUT_OFF_MARKS}
          edit={edit}
        />
      ))}
    </Card>
  );
}
