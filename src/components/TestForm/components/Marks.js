import Button, {Tap} from 'common/Button/Button';
import Choices from 'common/Choices/Choices';
import choiceStyles, {fills} from 'common/Choices/styles';
import Icon from 'common/Icon/Icon';
import Sheet from 'common/Sheet/Sheet';
import {Small} from 'common/Text/Text';
import {joinParts, terms, withDidNotOpen, withMark} from 'domain/index';
import strings from 'localization/strings';
import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import {tones} from 'theme/index';
import {useFormPart, useFormStore} from '../formState';
import {getEntry, getMarkProblem, getStatus} from '../readingState';
import styles from '../styles';

const words = strings.test;

const SEALS = [
  {value: true, label: terms.seals.true, tone: 'pass'},
  {value: false, label: terms.seals.false, tone: 'fail'},
];

const SHUT = 'didNotOpen';

const OPENING_MARKS = [
  ...SEALS,
  {value: SHUT, label: terms.marks.didNotOpen, tone: 'fail'},
];

/** Its icon is above its word, so that it fits beside a reading. A `tone` shows it as chosen. */
function Mark({label, tone, icon, style, ...props}) {
  return (
    <Tap
      style={[choiceStyles.segment, styles.mark, style, fills[tone]]}
      {...props}>
      <Icon
        name={tone ? tones[tone].icon : icon}
        size={20}
        tone={tone ? 'surface' : 'muted'}
      />
      <Small tone={tone ? 'surface' : 'ink'}>{label}</Small>
    </Tap>
  );
}

/** A check valve has to be marked closed tight or leaked. */
export function SealMarks({valve, edit, flow}) {
  const {field} = valve;
  const form = useFormStore();
  const {closedTight, invalid} = useFormPart(state => ({
    closedTight: getEntry(state, field).closedTight,
    invalid: Boolean(getMarkProblem(state, field)),
  }));

  function mark(value) {
    if (value === closedTight) {
      return;
    }
    edit(draft => withMark(draft, field, value));
    // Only a first, clean answer goes on: a warning has to stay in sight.
    const state = form.getState();
    if (
      closedTight === null &&
      state.review.fields[field].verdict === 'pass' &&
      !Object.values(getStatus(state, valve)).some(Boolean)
    ) {
      flow.next(field);
    }
  }

  return (
    <View
      role="radiogroup"
      aria-label={words.markLabel(terms.fields[field])}
      style={[choiceStyles.group, invalid && choiceStyles.invalid]}>
      {SEALS.map(({value, label, tone}) => (
        <Mark
          key={label}
          role="radio"
          aria-checked={value === closedTight}
          label={label}
          icon="circle-outline"
          tone={value === closedTight && tone}
          onPress={() => mark(value)}
        />
      ))}
    </View>
  );
}

/** A relief valve or air inlet seldom needs a mark, so its three are a tap away. */
export function OpeningMark({valve: {field}, edit}) {
  const [choosing, setChoosing] = useState(false);
  const value = useFormPart(state => {
    const {closedTight, didNotOpen} = getEntry(state, field);
    return didNotOpen ? SHUT : closedTight;
  });
  const chosen = OPENING_MARKS.find(mark => mark.value === value);
  const title = words.markLabel(terms.fields[field]);

  function choose(mark) {
    setChoosing(false);
    const shut = mark === SHUT;
    edit(draft =>
      withMark(withDidNotOpen(draft, field, shut), field, shut ? null : mark),
    );
  }

  return (
    <>
      <Mark
        aria-label={joinParts([title, chosen?.label], ': ')}
        label={chosen?.label ?? words.mark}
        icon="dots-horizontal"
        tone={chosen?.tone}
        style={styles.loneMark}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
      />
      {choosing ? (
        <Sheet
          title={title}
          footer={<Button label={words.noMark} onPress={() => choose(null)} />}
          onDismiss={() => setChoosing(false)}>
          <Choices
            label={title}
            options={OPENING_MARKS}
            value={value}
            onChange={choose}
          />
        </Sheet>
      ) : null}
    </>
  );
}
