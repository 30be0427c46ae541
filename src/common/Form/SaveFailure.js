import Banner from 'common/Banner/Banner';
import {joinParts, labels} from 'domain/index';
import strings from 'localization/strings';
import {useFormState} from 'react-hook-form';

const listRefusals = errors =>
  Object.entries(errors ?? {}).flatMap(([name, error]) =>
    typeof error?.message === 'string'
      ? joinParts([labels[name], error.message], ': ')
      : listRefusals(error),
  );

/** Why a form was not saved: the write failed, or a value was refused and no field says so. */
export default function SaveFailure({form, title = strings.notSaved}) {
  const {errors} = useFormState({control: form.control});
  const unseen = form.errorsShown > 0 ? [] : listRefusals(errors);
  const text = unseen.join('\n') || form.failure?.message;
  return text ? (
    <Banner tone="fail" title={form.failure?.title ?? title} text={text} />
  ) : null;
}
