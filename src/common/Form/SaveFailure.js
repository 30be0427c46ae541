import Banner from 'common/Banner/Banner';
import strings from 'localization/strings';

export default function SaveFailure({form, title = strings.notSaved}) {
  return form.failure ? (
    <Banner tone="fail" title={title} text={form.failure} />
  ) : null;
}
