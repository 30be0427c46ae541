import strings from 'localization/strings';
import {confirm, tell} from 'services/prompts';
import {
  readRemovalQuestion,
  removalObstacle,
  removeRecord,
} from 'services/records/entry/removal';
import {useOneAtATime} from './useOneAtATime';
import {useWrite} from './useWrite';

/** Deletes a record after asking, or says what stands in the way. */
export function useRemoval() {
  const write = useWrite();
  return useOneAtATime((type, id, onRemoved) =>
    write(async db => {
      const obstacle = await removalObstacle(db, type, id);
      if (obstacle) {
        await tell(strings.removal.cannot, obstacle);
      } else if (await confirm(await readRemovalQuestion(db, type, id))) {
        await removeRecord(db, type, id);
        onRemoved?.();
      }
    }),
  );
}
