import Card, {Fact} from 'common/Card/Card';
import {Toggle} from 'common/Choices/Choices';
import TextField from 'common/Field/TextField';
import {ResultPill} from 'common/Pill/Pill';
import {
  labels,
  NOTE_LENGTH,
  OPPOSITE_RESULT,
  OVERRIDE_REASON_LENGTH,
  terms,
} from 'domain/index';
import strings from 'localization/strings';
import {memo, useDeferredValue} from 'react';
import {problemOf, useFormPart} from './formState';

const words = strings.test;

const Override = memo(function Override({
  computed,
  override,
  reason,
  error,
  anchor,
  edit,
}) {
  const opposite = OPPOSITE_RESULT[computed];
  return (
    <Card title={labels.result}>
      <Fact label={labels.computedResult}>
        <ResultPill result={computed} />
      </Fact>
      {opposite || override ? (
        <Toggle
          label={
            opposite
              ? words.overrideTo(terms.results[opposite])
              : strings.report.overridePill
          }
          tone="caution"
          checked={override}
          onPress={() => edit({override: !override})}
        />
      ) : null}
      {override ? (
        <TextField
          ref={anchor}
          kind="note"
          label={labels.overrideReason}
          hint={words.overrideHint(OVERRIDE_REASON_LENGTH)}
          reserve={2}
          maxLength={NOTE_LENGTH}
          value={reason}
          error={error}
          onChange={overrideReason => edit({overrideReason})}
        />
      ) : null}
    </Card>
  );
});

/** It is out of sight while a reading is typed, so the warning is drawn first. */
export default function ResultCard({edit, anchorOf}) {
  const {computed, ...override} = useFormPart(state => ({
    computed: state.review.computedResult,
    override: state.draft.override,
    reason: state.draft.overrideReason,
    error: problemOf(state, 'overrideReason', state.draft.overrideReason),
  }));
  return (
    <Override
      {...override}
      computed={useDeferredValue(computed)}
      anchor={anchorOf('overrideReason')}
      edit={edit}
    />
  );
}
