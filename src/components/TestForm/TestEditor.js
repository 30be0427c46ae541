import Button from 'common/Button/Button';
import BelowTheFold from 'common/Screen/BelowTheFold';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import {FIELDS_BY_TYPE, formatDevice} from 'domain/index';
import strings from 'localization/strings';
import memoize from 'lodash/memoize';
import {memo, useLayoutEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {Provider} from 'react-redux';
import DateAndGauge from './DateAndGauge';
import Extras from './Extras';
import {createFormStore, FormContext, useFormPart} from './formState';
import ReadingCard from './ReadingCard';
import ResultCard from './ResultCard';
import TestFooter from './TestFooter';
import TestHeader from './TestHeader';
import {useDraft} from './useDraft';
import {useFinishing} from './useFinishing';

const words = strings.test;

function titleOf({replacesId, retestOfId}) {
  if (replacesId) {
    return words.titles.correction;
  }
  return retestOfId ? words.titles.retest : words.titles.test;
}

function Discard({start, onPress}) {
  return useFormPart(({draft}) => start.stored || draft !== start.report) ? (
    <Button
      kind="danger"
      icon="trash-can-outline"
      label={words.discard}
      onPress={onPress}
    />
  ) : null;
}

function Editor({form, start}) {
  const device = useFormPart(({basis}) => basis.header.device);
  const drafting = useDraft(form, start);
  const finish = useFinishing(form, drafting);
  // Refs to the fields by name, so that the form can scroll to or focus one.
  const [anchorOf] = useState(() => memoize(() => ({current: null})));

  function complete() {
    const [problem] = Object.keys(form.getState().review.problems);
    if (problem) {
      form.set({blocked: true});
      Keyboard.dismiss();
      anchorOf(problem.replace(/Mark$/, '')).current?.reveal();
    } else {
      finish('complete');
    }
  }

  const controls = {edit: drafting.edit, anchorOf};
  const fields = FIELDS_BY_TYPE[device.type];
  return (
    <Screen
      title={titleOf(start.report)}
      subtitle={formatDevice(device)}
      footer={
        <TestFooter
          failure={drafting.failure}
          onRetry={drafting.save}
          onSaveDraft={() => finish('saveDraft')}
          onComplete={complete}
        />
      }>
      <Scroller>
        <TestHeader edit={drafting.edit} />
        <DateAndGauge {...controls} />
        {fields.map((field, place) => (
          <ReadingCard
            key={field}
            ref={anchorOf(field)}
            next={fields[place + 1] && anchorOf(fields[place + 1])}
            field={field}
            lastReport={start.lastReport}
            edit={drafting.edit}
          />
        ))}
        <BelowTheFold>
          <Extras {...controls} />
          <ResultCard {...controls} />
          <Discard start={start} onPress={() => finish('discard')} />
        </BelowTheFold>
      </Scroller>
    </Screen>
  );
}

function TestEditor({start, current}) {
  const [form] = useState(() => createFormStore(start.report, current));
  useLayoutEffect(() => {
    form.set({current});
  }, [form, current]);
  return (
    <Provider store={form} context={FormContext}>
      <Editor form={form} start={start} />
    </Provider>
  );
}

export default memo(TestEditor);
