import Button from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {Row, Wrap} from 'common/Layout/Layout';
import Banner from 'common/Banner/Banner';
import Pill, {resultLook} from 'common/Pill/Pill';
import {Strong} from 'common/Text/Text';
import {joinParts, terms} from 'domain/index';
import strings from 'localization/strings';
import {memo, useDeferredValue} from 'react';
import {useFormPart} from '../formState';
import styles from '../styles';

const words = strings.test;

const OutcomeLine = memo(function OutcomeLine({result, overridden, toFix}) {
  const {tone, icon} = resultLook(result);
  return (
    <Wrap aria-live="polite" style={styles.outcome}>
      <Row style={styles.shrink}>
        <Icon name={icon} size={22} tone={tone} />
        <Strong tone={tone}>
          {joinParts(
            [
              words.result(terms.results[result]),
              overridden && words.overridden,
            ],
            ' ',
          )}
        </Strong>
      </Row>
      {toFix > 0 ? (
        <Pill tone="fail" icon="alert-circle" label={words.toFix(toFix)} />
      ) : null}
    </Wrap>
  );
});

/** The warning under the finger is drawn first, and this just after. */
function Outcome() {
  const outcome = useFormPart(({review, blocked}) => ({
    result: review.result,
    overridden: review.result !== review.computedResult,
    toFix: blocked ? Object.keys(review.problems).length : 0,
  }));
  return <OutcomeLine {...useDeferredValue(outcome)} />;
}

export default function TestFooter({
  news,
  failure,
  onRetry,
  onSaveDraft,
  onComplete,
}) {
  return (
    <>
      {failure ? (
        <Banner tone="fail" title={words.draftNotSaved} text={failure}>
          <Button label={strings.retry} onPress={onRetry} />
        </Banner>
      ) : null}
      {news ? <Banner tone="caution" text={news} /> : null}
      <Outcome />
      <Row style={styles.actions}>
        <Button
          label={words.saveDraft}
          style={styles.saveDraft}
          onPress={onSaveDraft}
        />
        <Button
          kind="filled"
          label={words.complete}
          style={styles.complete}
          onPress={onComplete}
        />
      </Row>
    </>
  );
}
