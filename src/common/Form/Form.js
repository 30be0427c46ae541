import {ErrorShownContext} from 'common/FieldMessages/FieldMessages';
import {FormProvider} from 'react-hook-form';
import FieldScope from './FieldScope';

/** Gives a `useRecordForm` to its fields. A sheet's form owes nothing to the form that it was opened from. */
export default function Form({form, children}) {
  return (
    <FormProvider {...form}>
      <ErrorShownContext value={form.noteErrorShown}>
        <FieldScope>{children}</FieldScope>
      </ErrorShownContext>
    </FormProvider>
  );
}
