import DropDown from 'common/Field/DropDown';
import TextField from 'common/Field/TextField';

/** Free text, with a drop-down of `suggestions`. */
export default function SuggestingTextField({
  suggestions = [],
  listLabel,
  ...props
}) {
  const options = suggestions.map(name => ({value: name, label: name}));
  return (
    <TextField
      {...props}
      beside={
        options.length > 0 && (
          <DropDown
            compact
            label={listLabel}
            options={options}
            onChange={props.onChange}
          />
        )
      }
    />
  );
}
