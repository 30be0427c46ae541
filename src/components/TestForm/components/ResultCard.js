import Card, {Fact} from 'common/Card/Card';
import {Toggle} from 'common/Choices/Choices';
import {ResultPill} from 'common/Pill/Pill';
import {
  labels,
  OPPOSITE_RESULT,
  OVERRIDE_REASON_LENGTH,
  terms,
  withOverride,
} from 'domain/index';
import strings from 'localization/strings';
import {memo, useDeferredValue} from 'react';
import {useFormPart} from '../formState';
import styles from '../styles';
import DraftText from './DraftText';

const words = strings.test;

const Override = memo(function Override({computed, overrideTo, edit, flow}) {
  const opposite = OPPOSITE_RESULT[computed];
  return (
    <Card title={labels.result} style={styles.snug}>
      <Fact label={labels.computedResult}>
        <ResultPill result={computed} />
      </Fact>
      {opposite ? (
        <Toggle
          label={words.overrideTo(terms.results[opposite])}
          tone="caution"
          checked={Boolean(overrideTo)}
          onPress={() =>
            edit(draft => withOverride(draft, overrideTo ? null : opposite))
          }
        />
      ) : null}
      {overrideTo ? (
        <DraftText
          ref={flow.getAnchor('overrideReason')}
          name="overrideReason"
          kind="note"
          label={labels.overrideReason}
          hint={words.overrideHint(OVERRIDE_REASON_LENGTH)}
          reserve={2}
          edit={edit}
        />
      ) : null}
    </Card>
  );
});

/** It is out of sight while a reading is typed, so the warning is drawn first. */
export default function ResultCard(controls) {
  const {computed, overrideTo} = useFormPart(({review}) => ({
    computed: review.computedResult,
    overrideTo: review.overrideTo,
  }));
  return (
    <Override
      {...controls}
      computed={useDeferredValue(computed)}
      overrideTo={overrideTo}
    />
  );
}
