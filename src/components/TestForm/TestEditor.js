import Button from 'common/Button/Button';
import BelowTheFold from 'common/Screen/BelowTheFold';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import {basisOf, dayOf, formatDevice, reviewReport} from 'domain/index';
import {useLatest} from 'hooks/useLatest';
import strings from 'localization/strings';
import {memo, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import DateAndGauge from './DateAndGauge';
import Extras from './Extras';
import Readings from './Readings';
import ResultCard from './ResultCard';
import TestFooter from './TestFooter';
import TestHeader from './TestHeader';
import {useAnchors} from './useAnchors';
import {useDraft} from './useDraft';
import {useFinishing} from './useFinishing';

const words = strings.test;

function titleOf({replacesId, retestOfId}) {
  if (replacesId) {
    return words.titles.correction;
  }
  return retestOfId ? words.titles.retest : words.titles.test;
}

const Discard = memo(function Discard({finish}) {
  return (
    <Button
      kind="danger"
      icon="trash-can-outline"
      label={words.discard}
      onPress={() => finish('discard')}
    />
  );
});

export default function TestEditor({start, current}) {
  const drafting = useDraft(start);
  const {draft, edit} = drafting;
  const {frozen, unit, gaugeId} = draft;
  const basis = useMemo(
    () => basisOf({frozen, unit, gaugeId}, current),
    [frozen, unit, gaugeId, current],
  );
  const review = reviewReport(draft, basis, dayOf(new Date()));
  const finish = useFinishing({drafting, review, basis, current});
  const anchorOf = useAnchors();

  // What is missing is pointed out only after Complete; what is wrong, at once.
  const [blocked, setBlocked] = useState(false);
  const problemOf = (name, entered) =>
    blocked || entered ? review.problems[name] : undefined;
  const problems = Object.keys(review.problems);

  const saveDraft = useLatest(() => finish('saveDraft'));
  const complete = useLatest(() => {
    if (problems.length === 0) {
      finish('complete');
      return;
    }
    setBlocked(true);
    Keyboard.dismiss();
    anchorOf(problems[0].replace(/Mark$/, '')).current?.reveal();
  });

  const form = {draft, basis, review, edit, problemOf, anchorOf};
  return (
    <Screen
      title={titleOf(draft)}
      subtitle={formatDevice(basis.header.device)}
      footer={
        <TestFooter
          result={review.result}
          overridden={review.result !== review.computedResult}
          toFix={blocked ? problems.length : 0}
          failure={drafting.failure}
          onRetry={drafting.save}
          onSaveDraft={saveDraft}
          onComplete={complete}
        />
      }>
      <Scroller>
        <TestHeader basis={basis} current={current} edit={edit} />
        <DateAndGauge {...form} gauges={current.gauges} />
        <Readings {...form} lastReport={start.lastReport} />
        <BelowTheFold>
          <Extras {...form} />
          <ResultCard {...form} />
          {drafting.touched ? <Discard finish={finish} /> : null}
        </BelowTheFold>
      </Scroller>
    </Screen>
  );
}
