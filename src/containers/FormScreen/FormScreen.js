import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import {ButtonRow} from 'common/Layout/Layout';
import Form from 'common/Form/Form';
import SaveFailure from 'common/Form/SaveFailure';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import {useLeaveGuard} from 'hooks/useLeaveGuard';
import {useRecordForm} from 'hooks/useRecordForm';
import {useRemoval} from 'hooks/useRemoval';
import strings from 'localization/strings';
import {closeScreensFor} from 'navigation/actions';

/**
 * A screen of `FormField` fields (see `useRecordForm`). It asks before a changed
 * form is left. `action` labels the main button, and `also` is a second way to
 * save: `{label, onSaved}`. `removable` offers to delete the record: `{type, label}`.
 */
export default function FormScreen({
  title,
  subtitle,
  action = strings.save,
  onSaved,
  also,
  removable,
  failureTitle,
  children,
  ...record
}) {
  const navigation = useNavigation();
  const remove = useRemoval();
  const form = useRecordForm(record);
  const {isDirty, isSubmitting} = form.formState;
  const leave = useLeaveGuard(isDirty, isSubmitting);
  const saveThen = next => () => form.submit(saved => leave(() => next(saved)));
  const removeRecord = () => {
    const {id} = record.values;
    remove(removable.type, id, () =>
      leave(() => navigation.dispatch(closeScreensFor(id))),
    );
  };
  const footer = (
    <>
      <SaveFailure form={form} title={failureTitle} />
      <ButtonRow>
        {also && <Button label={also.label} onPress={saveThen(also.onSaved)} />}
        <Button kind="filled" label={action} onPress={saveThen(onSaved)} />
      </ButtonRow>
    </>
  );
  return (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      <Scroller>
        <Form form={form}>{children}</Form>
        {removable ? (
          <Button
            kind="small"
            icon="trash-can-outline"
            label={removable.label}
            onPress={removeRecord}
          />
        ) : null}
      </Scroller>
    </Screen>
  );
}
