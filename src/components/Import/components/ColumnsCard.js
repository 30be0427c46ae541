import SelectField from 'common/Field/SelectField';
import Collapsible from 'common/Collapsible/Collapsible';
import {COLUMNS, headings} from 'domain/spreadsheets/index';
import ShowMore from 'common/ShowMore/ShowMore';
import strings from 'localization/strings';

const words = strings.spreadsheets;

/** Which field each of the file's columns gives, and the way to change that. */
export default function ColumnsCard({preview, choices, choose}) {
  const {fileColumns, unused} = preview;
  const columns = {...preview.columns, ...choices.columns};
  const options = COLUMNS.map(value => ({value, label: headings[value]}));
  const listFields = place => COLUMNS.filter(it => columns[it] === place);
  function match(place, column) {
    const cleared = listFields(place).map(field => [field, null]);
    choose({
      columns: {
        ...choices.columns,
        ...Object.fromEntries(cleared),
        ...(column && {[column]: place}),
      },
    });
  }
  return (
    <Collapsible
      title={words.columns}
      summary={words.columnsSummary(fileColumns.length - unused.length)}>
      <ShowMore items={fileColumns} atFirst={50}>
        {({place, name, example}) => (
          <SelectField
            key={place}
            optional
            label={name}
            hint={words.example(example)}
            options={options}
            value={listFields(place).pop()}
            onChange={column => match(place, column)}
          />
        )}
      </ShowMore>
    </Collapsible>
  );
}
