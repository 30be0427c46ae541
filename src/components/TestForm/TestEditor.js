import Button from 'common/Button/Button';
import BelowTheFold from 'common/Screen/BelowTheFold';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import SignatureCard from 'containers/Signature/SignatureCard';
import {formatDevice, isInspected} from 'domain/index';
import strings from 'localization/strings';
import {memo, useLayoutEffect, useState} from 'react';
import {Provider} from 'react-redux';
import CorrectionCard from './components/CorrectionCard';
import DateAndGauge from './components/DateAndGauge';
import Extras from './components/Extras';
import Inspection from './components/Inspection';
import MoreDetails from './components/MoreDetails';
import Readings from './components/Readings';
import ResultCard from './components/ResultCard';
import TestFooter from './components/TestFooter';
import TestHeader from './components/TestHeader';
import {createFormStore, FormContext, useFormPart} from './formState';
import {useDraft} from './hooks/useDraft';
import {useFinishing} from './hooks/useFinishing';
import {useFlow} from './hooks/useFlow';

const words = strings.test;

function Discard({start, onPress}) {
  return useFormPart(({draft}) => start.stored || draft !== start.report) ? (
    <Button
      kind="small"
      icon="trash-can-outline"
      label={words.discard}
      onPress={onPress}
    />
  ) : null;
}

function Editor({form, start}) {
  const {device, customer, correcting} = useFormPart(({basis}) => ({
    device: basis.header.device,
    customer: basis.header.customer.name,
    correcting: Boolean(basis.replacesId),
  }));
  const flow = useFlow(form);
  const drafting = useDraft(form, start);
  const finish = useFinishing(form, flow, drafting);
  const controls = {edit: drafting.edit, flow};
  const inspected = isInspected(device.type);
  const Findings = inspected ? Inspection : Readings;
  return (
    <Screen
      title={formatDevice(device)}
      subtitle={customer}
      footer={
        <TestFooter
          news={drafting.news}
          failure={drafting.failure}
          onRetry={drafting.save}
          onSaveDraft={() => finish('saveDraft')}
          onComplete={() => finish('complete')}
        />
      }>
      <Scroller>
        <TestHeader {...controls} />
        {correcting ? <CorrectionCard {...controls} /> : null}
        <DateAndGauge inspected={inspected} {...controls} />
        <Findings device={device} {...controls} />
        <BelowTheFold>
          <Extras inspected={inspected} {...controls} />
          <MoreDetails inspected={inspected} {...controls} />
          {inspected ? null : <ResultCard {...controls} />}
          <SignatureCard inTest />
          <Discard start={start} onPress={() => finish('discard')} />
        </BelowTheFold>
      </Scroller>
    </Screen>
  );
}

function TestEditor({start, current}) {
  const [form] = useState(() => createFormStore(start, current));
  useLayoutEffect(() => {
    if (current !== form.getState().current) {
      form.set({current});
    }
  }, [form, current]);
  return (
    <Provider store={form} context={FormContext}>
      <Editor form={form} start={start} />
    </Provider>
  );
}

export default memo(TestEditor);
