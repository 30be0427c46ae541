import Button from 'common/Button/Button';
import Card, {Fact} from 'common/Card/Card';
import SelectField from 'common/Field/SelectField';
import {COLUMNS, headings} from 'domain/sheets/index';
import strings from 'localization/strings';
import {useState} from 'react';

const words = strings.sheets;

/** Which of the file's columns gives each field, and the way to change that. */
export default function ColumnsCard({preview, choose}) {
  const {table, columns, choices, questions} = preview;
  const [editing, setEditing] = useState(false);
  const names = table.headings.map(
    (heading, place) => heading || words.column(place + 1),
  );
  const options = names.map((label, place) => ({value: String(place), label}));
  const match = (column, place) =>
    choose({columns: {...choices.columns, [column]: place && Number(place)}});
  const isAsked = column =>
    questions.some(question => question.column === column);
  const unused = table.headings.filter(
    (heading, place) => heading && !Object.values(columns).includes(place),
  );
  return (
    <Card
      title={words.columns}
      aside={
        <Button
          kind="plain"
          label={editing ? strings.done : words.change}
          onPress={() => setEditing(!editing)}
        />
      }>
      {COLUMNS.map(column =>
        editing || isAsked(column) ? (
          <SelectField
            key={column}
            optional
            label={headings[column]}
            options={options}
            value={columns[column]?.toString()}
            onChange={place => match(column, place)}
          />
        ) : (
          <Fact
            key={column}
            label={headings[column]}
            value={names[columns[column]]}
          />
        ),
      )}
      <Fact label={words.unused} value={unused.join(', ')} />
    </Card>
  );
}
