import Button, {IconButton} from 'common/Button/Button';
import {Stack} from 'common/Layout/Layout';
import ProgressBar from 'common/ProgressBar/ProgressBar';
import {useShareReports} from 'hooks/useShareReports';
import strings from 'localization/strings';
import {useLargeText} from 'theme/useLargeText';

const words = strings.printing;

/** For a title bar: shares one completed report as a PDF. With large text, the title needs its word's room. */
export default function ShareButton({reportId}) {
  const {share, progress} = useShareReports();
  const props = {
    icon: 'share-variant-outline',
    label: words.share,
    disabled: Boolean(progress),
    onPress: () => share([reportId]),
  };
  return useLargeText() ? (
    <IconButton {...props} />
  ) : (
    <Button kind="small" {...props} />
  );
}

/** Shares several completed reports, and shows how far it has got. */
export function ShareManyButton({reportIds, onShare}) {
  const {share, progress} = useShareReports();
  return (
    <Stack>
      <Button
        icon="share-variant-outline"
        label={
          progress ? words.making(progress) : words.shareMany(reportIds.length)
        }
        disabled={Boolean(progress) || reportIds.length === 0}
        onPress={() => {
          onShare();
          share(reportIds);
        }}
      />
      {progress ? <ProgressBar share={progress.done / progress.total} /> : null}
    </Stack>
  );
}
