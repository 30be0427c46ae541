import Button from 'common/Button/Button';
import {Stack} from 'common/Layout/Layout';
import ProgressBar from 'common/ProgressBar/ProgressBar';
import TitleButton from 'common/Screen/TitleButton';
import {useShareReports} from 'hooks/useShareReports';
import strings from 'localization/strings';

const words = strings.printing;

/** For a title bar: shares one completed report as a PDF. */
export default function ShareButton({reportId}) {
  const {share, progress} = useShareReports();
  return (
    <TitleButton
      icon="share-variant-outline"
      label={words.share}
      disabled={Boolean(progress)}
      onPress={() => share([reportId])}
    />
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
