import TextField from 'common/Field/TextField';
import {LINE_LENGTH, NOTE_LENGTH} from 'domain/index';
import {useField} from '../formState';

/** One of the draft's texts. */
export default function DraftText({name, edit, ...props}) {
  return (
    <TextField
      {...useField(name)}
      {...props}
      maxLength={props.kind === 'note' ? NOTE_LENGTH : LINE_LENGTH}
      onChange={text => edit({[name]: text})}
    />
  );
}
