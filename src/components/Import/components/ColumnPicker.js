import SelectField from 'common/Field/SelectField';

/** Asks which of the file's columns holds one field. */
export default function ColumnPicker({label, column, from, choices, choose}) {
  return (
    <SelectField
      optional
      label={label}
      options={from.map(({place, name}) => ({
        value: String(place),
        label: name,
      }))}
      value={choices.columns?.[column]?.toString()}
      onChange={place =>
        choose({
          columns: {...choices.columns, [column]: place && Number(place)},
        })
      }
    />
  );
}
