import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import {Share} from 'common/Layout/Layout';
import Notice from 'common/Notice/Notice';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import {useLeaveGuard} from 'hooks/useLeaveGuard';
import {useRecordForm} from 'hooks/useRecordForm';
import {useRemoval} from 'hooks/useRemoval';
import strings from 'localization/strings';
import {FormProvider} from 'react-hook-form';

export function SaveFailure({form}) {
  return form.failure ? (
    <Notice tone="fail" title={strings.notSaved} text={form.failure} />
  ) : null;
}

/**
 * A screen of `Bound` fields (see `useRecordForm`). It asks before a changed
 * form is left. `also` is a second way to save: `{label, onSaved}`. `removable`
 * offers to delete the record: `{type, label, screens}`, the last being how many
 * screens show the record and so have to close.
 */
export default function FormScreen({
  title,
  subtitle,
  onSaved,
  also,
  removable,
  children,
  ...record
}) {
  const navigation = useNavigation();
  const remove = useRemoval();
  const form = useRecordForm(record);
  const leave = useLeaveGuard(form.formState.isDirty);
  const saveThen = next => () => form.submit(saved => leave(() => next(saved)));
  const removeRecord = () =>
    remove(removable.type, record.values.id, () =>
      leave(() => navigation.pop(removable.screens)),
    );
  const footer = (
    <>
      <SaveFailure form={form} />
      <Share>
        {also && <Button label={also.label} onPress={saveThen(also.onSaved)} />}
        <Button
          kind="filled"
          label={strings.save}
          onPress={saveThen(onSaved)}
        />
      </Share>
    </>
  );
  return (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      <Scroller>
        <FormProvider {...form}>{children}</FormProvider>
        {removable ? (
          <Button
            kind="danger"
            icon="trash-can-outline"
            label={removable.label}
            onPress={removeRecord}
          />
        ) : null}
      </Scroller>
    </Screen>
  );
}
