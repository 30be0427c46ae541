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

const words = strings.test;

export default function ResultCard({draft, review, edit, problemOf, anchorOf}) {
  const opposite = OPPOSITE_RESULT[review.computedResult];
  return (
    <Card title={labels.result}>
      <Fact label={labels.computedResult}>
        <ResultPill result={review.computedResult} />
      </Fact>
      {opposite || draft.override ? (
        <Toggle
          label={
            opposite
              ? words.overrideTo(terms.results[opposite])
              : strings.report.overridePill
          }
          tone="caution"
          checked={draft.override}
          onPress={() => edit({override: !draft.override})}
        />
      ) : null}
      {draft.override ? (
        <TextField
          ref={anchorOf('overrideReason')}
          kind="note"
          label={labels.overrideReason}
          hint={words.overrideHint(OVERRIDE_REASON_LENGTH)}
          reserve={2}
          maxLength={NOTE_LENGTH}
          value={draft.overrideReason}
          error={problemOf('overrideReason', draft.overrideReason)}
          onChange={overrideReason => edit({overrideReason})}
        />
      ) : null}
    </Card>
  );
}
