import Button from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {Row, Wrap} from 'common/Layout/Layout';
import Notice from 'common/Notice/Notice';
import Pill, {resultLook} from 'common/Pill/Pill';
import {Strong} from 'common/Text/Text';
import {joinParts, terms} from 'domain/index';
import strings from 'localization/strings';
import {memo} from 'react';
import styles from './styles';

const words = strings.test;

const Actions = memo(function Actions({onSaveDraft, onComplete}) {
  return (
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
  );
});

export default function TestFooter({
  result,
  overridden,
  toFix,
  failure,
  onRetry,
  onSaveDraft,
  onComplete,
}) {
  const {tone, icon} = resultLook(result);
  return (
    <>
      {failure ? (
        <Notice tone="fail" title={words.draftNotSaved} text={failure}>
          <Button label={strings.retry} onPress={onRetry} />
        </Notice>
      ) : null}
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
      <Actions onSaveDraft={onSaveDraft} onComplete={onComplete} />
    </>
  );
}
