import Banner from 'common/Banner/Banner';
import strings from 'localization/strings';

/** Says why a list or a count may be short. `missing` comes from `useMissingRecords`. */
export default function MissingRecordsBanner({missing}) {
  return missing ? (
    <Banner
      icon="cloud-download-outline"
      {...strings.sync.first.missing[missing]}
    />
  ) : null;
}
