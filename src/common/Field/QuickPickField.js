import {Chip} from 'common/Choices/Choices';
import {Wrap} from 'common/Layout/Layout';
import {joinParts} from 'domain/index';
import TextField from './TextField';

const SEPARATOR = '. ';

/** Free text, with the usual answers a tap away. With `keepsTyped`, one goes before what was typed. */
export default function QuickPickField({picks, keepsTyped, ...props}) {
  const parts = (props.value ?? '').split(SEPARATOR);
  const kept = keepsTyped ? parts.filter(part => !picks.includes(part)) : [];
  const chips = picks.map(pick => (
    <Chip
      key={pick}
      role="radio"
      label={pick}
      checked={parts[0] === pick}
      onPress={() => props.onChange(joinParts([pick, ...kept], SEPARATOR))}
    />
  ));
  return <TextField kind="sentence" {...props} below={<Wrap>{chips}</Wrap>} />;
}
