import Button from 'common/Button/Button';
import {ButtonRow} from 'common/Layout/Layout';
import Banner from 'common/Banner/Banner';
import Sheet from 'common/Sheet/Sheet';
import {useRecordForm} from 'hooks/useRecordForm';
import strings from 'localization/strings';
import {useState} from 'react';
import {FormProvider} from 'react-hook-form';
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

  // The question is asked in place, because iOS shows one modal at a time.
  const footer = asking ? (
    <>
      <Banner tone="caution" title={strings.leave.title} />
      <ButtonRow>
        <Button label={strings.leave.cancel} onPress={() => setAsking(false)} />
        <Button kind="filled" label={strings.leave.action} onPress={onClose} />
      </ButtonRow>
    </>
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
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
