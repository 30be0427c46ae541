import {Chip} from 'common/Choices/Choices';
import {Wrap} from 'common/Layout/Layout';
import TextField from './TextField';

/** Free text, with the usual answers a tap away. */
export default function QuickPickField({picks, ...props}) {
  const chips = picks.map(pick => (
    <Chip
      key={pick}
      role="radio"
      label={pick}
      checked={props.value === pick}
      onPress={() => props.onChange(pick)}
    />
  ));
  return <TextField kind="sentence" {...props} below={<Wrap>{chips}</Wrap>} />;
}
