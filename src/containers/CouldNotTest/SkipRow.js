import {IconButton} from 'common/Button/Button';
import ListRow from 'common/List/ListRow';
import Pill from 'common/Pill/Pill';
import {formatDay} from 'domain/index';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {confirm} from 'services/prompts';
import {removeRecord} from 'services/records/entry/removal';

const words = strings.couldNotTest;

/** A note that a device could not be tested, in its history. */
export default function SkipRow({skip: {id, visitedOn, reason, returnOn}}) {
  const write = useWrite();
  const date = formatDay(visitedOn);
  const remove = async () =>
    (await confirm(words.removeQuestion)) && write(removeRecord, 'visit', id);
  return (
    <ListRow
      title={date}
      lines={[reason, returnOn && words.planned(formatDay(returnOn))]}
      action={
        <IconButton
          icon="trash-can-outline"
          label={words.remove(date)}
          onPress={remove}
        />
      }>
      <Pill label={words.title} icon="cancel" />
    </ListRow>
  );
}
