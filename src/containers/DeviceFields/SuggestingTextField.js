import DropDown from 'common/Field/DropDown';
import TextField from 'common/Field/TextField';

/** Free text, with a drop-down of what was entered before. */
export default function SuggestingTextField({
  earlier = [],
  listLabel,
  ...props
}) {
  const options = earlier.map(name => ({value: name, label: name}));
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
