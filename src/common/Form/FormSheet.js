import Button from 'common/Button/Button';
import {ButtonRow} from 'common/Layout/Layout';
import DiscardQuestion from 'common/Sheet/DiscardQuestion';
import Sheet from 'common/Sheet/Sheet';
import {useRecordForm} from 'hooks/useRecordForm';
import strings from 'localization/strings';
import {useState} from 'react';
import Form from './Form';
import SaveFailure from './SaveFailure';

/** A small form over the current screen. It is open for as long as it is rendered. */
export default function FormSheet({
  title,
  action = strings.save,
  onSaved,
  onClose,
  children,
  ...record
}) {
  const form = useRecordForm(record);
  const {isDirty, isSubmitting} = form.formState;
  const [asking, setAsking] = useState(false);
  const cancel = () => (isDirty ? setAsking(!isSubmitting) : onClose());
  const save = () =>
    form.submit(saved => {
      onSaved?.(saved);
      onClose();
    });

  const footer = asking ? (
    <DiscardQuestion onKeep={() => setAsking(false)} onDiscard={onClose} />
  ) : (
    <>
      <SaveFailure form={form} />
      <ButtonRow>
        <Button label={strings.cancel} onPress={cancel} />
        <Button kind="filled" label={action} onPress={save} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={title} footer={footer} onDismiss={cancel}>
      <Form form={form}>{children}</Form>
    </Sheet>
  );
}
