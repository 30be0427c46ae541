import Choices, {Toggle} from 'common/Choices/Choices';
import {
  isMarkOnly,
  terms,
  withDidNotOpen,
  withMark,
  withReading,
} from 'domain/index';
import strings from 'localization/strings';
import pick from 'lodash/pick';
import {useFormPart, useFormStore} from '../formState';
import {getEntry, getMarkProblem, getMinimum, getStatus} from '../readingState';
import PressureCard from './PressureCard';

const words = strings.test;

const MARKS = [
  {value: true, label: terms.seals.true, tone: 'pass'},
  {value: false, label: terms.seals.false, tone: 'fail'},
];

function Marks({valve, edit, flow}) {
  const {field, kind} = valve;
  const form = useFormStore();
  const {closedTight, didNotOpen, invalid} = useFormPart(state => ({
    ...pick(getEntry(state, field), ['closedTight', 'didNotOpen']),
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
    <>
      <Choices
        label={words.markLabel(terms.fields[field])}
        options={MARKS}
        value={closedTight}
        optional={kind === 'opens'}
        invalid={invalid}
        onChange={mark}
      />
      {kind === 'opens' ? (
        <Toggle
          label={terms.marks.didNotOpen}
          tone="fail"
          checked={didNotOpen}
          onPress={() =>
            edit(draft => withDidNotOpen(draft, field, !didNotOpen))
          }
        />
      ) : null}
    </>
  );
}

export default function ReadingCard(props) {
  const {valve, edit} = props;
  const {hint, markOnly} = useFormPart(state => ({
    hint: getMinimum(state, valve),
    markOnly: isMarkOnly(valve, state.basis.options),
  }));
  const type = text => edit(draft => withReading(draft, valve.field, text));
  return (
    <PressureCard
      {...props}
      prompt={words.readingAt[valve.kind]}
      hint={hint}
      onType={markOnly ? null : type}>
      <Marks {...props} />
    </PressureCard>
  );
}
