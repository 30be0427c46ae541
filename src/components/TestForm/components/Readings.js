import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import {useAnchor} from 'common/Field/Field';
import BelowTheFold from 'common/Screen/BelowTheFold';
import {Small} from 'common/Text/Text';
import {
  hasBypass,
  isMarkOnly,
  joinParts,
  labels,
  printed,
  VALVES_BY_TYPE,
  withLinePressure,
  withReading,
} from 'domain/index';
import strings from 'localization/strings';
import {View} from 'react-native';
import {useFormPart} from '../formState';
import {getMinimum, LINE_PRESSURE} from '../readingState';
import styles from '../styles';
import DraftText from './DraftText';
import {OpeningMark, SealMarks} from './Marks';
import PressureRow from './PressureRow';
import UnitChoice from './UnitChoice';

const words = strings.test;

/** The iOS decimal pad has no return key. A keyboard has, so Tab passes this by. */
const NextButton = props => (
  <Button tabIndex={-1} style={styles.next} {...props} />
);

function ValveRow(props) {
  const {valve, edit, flow} = props;
  const {hint, markOnly} = useFormPart(state => ({
    hint: getMinimum(state, valve),
    markOnly: isMarkOnly(valve, state.basis.options),
  }));
  const type = text => edit(draft => withReading(draft, valve.field, text));
  return (
    <PressureRow {...props} hint={hint} onType={markOnly ? null : type}>
      {valve.kind === 'holds' ? (
        <SealMarks {...props} />
      ) : (
        <>
          <NextButton
            label={words.next}
            onPress={() => flow.next(valve.field)}
          />
          <OpeningMark {...props} />
        </>
      )}
    </PressureRow>
  );
}

function LinePressureRow({edit, flow}) {
  return (
    <PressureRow
      valve={LINE_PRESSURE}
      hint={words.optional}
      edit={edit}
      flow={flow}
      onType={text => edit(draft => withLinePressure(draft, text))}>
      <NextButton
        label={strings.done}
        onPress={() => flow.next(LINE_PRESSURE.field)}
      />
    </PressureRow>
  );
}

/** A card for each assembly, with its valves in the order of the test, and then the line pressure. */
function Assemblies({device, ...controls}) {
  const limitsOf = useFormPart(({basis}) => basis.limitsOf);
  const listRows = assembly =>
    VALVES_BY_TYPE[device.type]
      .filter(valve => valve.assembly === assembly)
      .map(valve => <ValveRow key={valve.field} valve={valve} {...controls} />);
  const [first, ...rest] = listRows('main');
  return (
    <>
      {limitsOf ? <Small tone="ink">{words.limitsOf(limitsOf)}</Small> : null}
      <Card style={styles.assembly}>
        {first}
        <BelowTheFold>{rest}</BelowTheFold>
      </Card>
      <BelowTheFold>
        {hasBypass(device.type) ? (
          <>
            <Small tone="ink">
              {joinParts([labels.bypass, device.bypass?.serial], ' · ')}
            </Small>
            <Card style={styles.assembly}>
              {listRows('bypass')}
              <View style={[styles.reading, styles.snug]}>
                <DraftText
                  name="bypassMeterReading"
                  kind="decimal"
                  label={printed.bypassMeterReading}
                  edit={controls.edit}
                />
              </View>
            </Card>
          </>
        ) : null}
        <Card style={styles.assembly}>
          <LinePressureRow {...controls} />
        </Card>
      </BelowTheFold>
    </>
  );
}

/** A draft that was begun as an inspection may still need its unit. */
export default function Readings(props) {
  const {edit, flow} = props;
  const unit = useFormPart(({draft}) => draft.unit);
  return (
    <View
      ref={useAnchor(flow.getAnchor('readings'))}
      collapsable={false}
      style={styles.block}>
      {unit ? (
        <Assemblies {...props} />
      ) : (
        <Card>
          <UnitChoice edit={edit} />
        </Card>
      )}
    </View>
  );
}
