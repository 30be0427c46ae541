import {Chip} from 'common/Choices/Choices';
import {Wrap} from 'common/Layout/Layout';
import {joinParts} from 'domain/index';
import TextField from './TextField';

const SEPARATOR = '. ';

/** Free text, with the usual answers a tap away. One goes before what was typed, in place of another. */
export default function QuickPickField({picks, ...props}) {
  const parts = props.value.split(SEPARATOR);
  const typed = parts.filter(part => !picks.includes(part));
  const chips = picks.map(pick => (
    <Chip
      key={pick}
      role="radio"
      label={pick}
      checked={parts[0] === pick}
      onPress={() => props.onChange(joinParts([pick, ...typed], SEPARATOR))}
    />
  ));
  return <TextField kind="sentence" {...props} below={<Wrap>{chips}</Wrap>} />;
}
