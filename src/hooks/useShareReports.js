import strings from 'localization/strings';
import {useState} from 'react';
import {tell} from 'services/prompts';
import {shareReports} from 'services/shareReports';
import {useDatabase} from './useDatabase';
import {useOneAtATime} from './useOneAtATime';

/** The PDFs are all in memory at once, at about 20 kB each. */
const MAX_SHARED = 200;

const words = strings.printing;

/** Gives `share(reportIds)`, and its `progress` as `{done, total}` while it works. */
export function useShareReports() {
  const db = useDatabase();
  const [progress, setProgress] = useState(null);
  const share = useOneAtATime(async reportIds => {
    const total = reportIds.length;
    if (total > MAX_SHARED) {
      return tell(words.notShared, words.tooMany(MAX_SHARED));
    }
    const onProgress = done => setProgress({done, total});
    onProgress(0);
    try {
      await shareReports(db, reportIds, onProgress);
    } catch (error) {
      tell(words.notShared, error.message);
    }
    setProgress(null);
  });
  return {share, progress};
}
