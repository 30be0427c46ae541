import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import Form from 'common/Form/Form';
import FormField from 'common/Form/FormField';
import SaveFailure from 'common/Form/SaveFailure';
import {ButtonRow} from 'common/Layout/Layout';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import {describeOtherParty} from 'containers/Sending/cautions';
import {filingFormSchemaOn, labels, printed} from 'domain/index';
import {useLeaveGuard} from 'hooks/useLeaveGuard';
import {useRead} from 'hooks/useRead';
import {useRecordForm} from 'hooks/useRecordForm';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {useState} from 'react';
import {readDelivery} from 'services/records/sending/deliveries';
import {listToEnter, markFiled} from 'services/records/sending/filing';
import PortalValues from './PortalValues';

const words = strings.filing.portal;

function PortalStep({item, authorityId, place, onNext}) {
  const {report, state, parties, namesAnother} = item;
  const today = useToday();
  const form = useRecordForm({
    schema: filingFormSchemaOn(today, []),
    values: {filedOn: today, confirmation: ''},
    save: (db, values) => markFiled(db, [report], values, authorityId),
  });
  const {isDirty, isSubmitting} = form.formState;
  const leave = useLeaveGuard(isDirty, isSubmitting);
  const file = () => form.submit(() => leave(onNext));
  const {replacesNumber} = report.frozen;
  const footer = (
    <Form form={form}>
      <FormField
        name="confirmation"
        kind="code"
        label={labels.confirmation}
        onSubmit={isDirty ? file : undefined}
      />
      <SaveFailure form={form} />
      <ButtonRow>
        <Button label={words.skip} disabled={isDirty} onPress={onNext} />
        <Button kind="filled" label={words.next} onPress={file} />
      </ButtonRow>
    </Form>
  );
  return (
    <Screen
      wide
      title={place}
      subtitle={parties.authority?.name}
      footer={footer}>
      <Scroller>
        {state === 'standing' ? null : (
          <Banner tone="caution" title={printed.states[state]} />
        )}
        {replacesNumber ? (
          <Banner text={words.corrects(replacesNumber)} />
        ) : null}
        {namesAnother.authority ? (
          <Banner tone="caution" text={describeOtherParty(item, 'authority')} />
        ) : null}
        <PortalValues report={report} />
      </Scroller>
    </Screen>
  );
}

function PortalSteps({authorityId, owedIds, onDone}) {
  // Sync never puts another report under the tester's hand.
  const [ids] = useState(owedIds);
  const [place, setPlace] = useState(0);
  const item = useRead(readDelivery, ids[place]);
  if (ids.length === 0) {
    return (
      <Screen title={words.open}>
        <EmptyState icon="bank-check" {...strings.filing.allFiled} />
      </Screen>
    );
  }
  if (!isReady(item)) {
    return <LoadingOrErrorScreen title={words.open} query={item} />;
  }
  const {id} = item.data.report;
  const shown = ids.indexOf(id);
  function goOn() {
    const next = ids.findIndex((it, at) => at > shown && owedIds.includes(it));
    return next < 0 ? onDone() : setPlace(next);
  }
  return (
    <PortalStep
      key={id}
      item={item.data}
      authorityId={authorityId}
      place={words.place(shown + 1, ids.length)}
      onNext={goOn}
    />
  );
}

/** Steps through the reports that an authority is owed, for copying into its portal. */
export default function Portal({navigation, route}) {
  const {authorityId} = route.params;
  const owed = useRead(listToEnter, authorityId);
  return isReady(owed) ? (
    <PortalSteps
      authorityId={authorityId}
      owedIds={owed.data}
      onDone={navigation.goBack}
    />
  ) : (
    <LoadingOrErrorScreen title={words.open} query={owed} />
  );
}
