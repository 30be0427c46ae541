import {Chip} from 'common/Choices/Choices';
import Collapsible from 'common/Collapsible/Collapsible';
import {useAnchor} from 'common/Field/Field';
import {Wrap} from 'common/Layout/Layout';
import {labels, SHUT_OFFS, terms, withRepair} from 'domain/index';
import strings from 'localization/strings';
import {View} from 'react-native';
import {useFormStore} from '../formState';
import DraftChoice from './DraftChoice';
import DraftText from './DraftText';

const words = strings.test;

const SHUT_OFF_MARKS = [
  {value: 'held', label: terms.marks.held, tone: 'pass'},
  {value: 'leaked', label: terms.marks.leaked, tone: 'caution'},
];

function RepairPicks({edit}) {
  return (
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
  );
}

const hasFindings = ({draft, basis}) =>
  Boolean(basis.before || draft.repairs || SHUT_OFFS.some(name => draft[name]));

/** Repairs and shut-off valves. Most tests have nothing to say of them, so they start folded. */
export default function Extras({inspected, edit, flow}) {
  return (
    <View ref={useAnchor(flow.getAnchor('repairs'))} collapsable={false}>
      <Collapsible
        title={inspected ? words.repairs : words.repairsAndShutOffs}
        startOpen={hasFindings(useFormStore().getState())}>
        <DraftText
          name="repairs"
          kind="note"
          label={labels.repairs}
          edit={edit}
        />
        {inspected ? null : (
          <>
            <RepairPicks edit={edit} />
            {SHUT_OFFS.map(name => (
              <DraftChoice
                key={name}
                name={name}
                label={terms.shutOffs[name]}
                options={SHUT_OFF_MARKS}
                edit={edit}
              />
            ))}
          </>
        )}
      </Collapsible>
    </View>
  );
}
