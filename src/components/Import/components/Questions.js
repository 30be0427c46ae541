import Card from 'common/Card/Card';
import Choices from 'common/Choices/Choices';
import SelectField from 'common/Field/SelectField';
import Banner from 'common/Banner/Banner';
import {Body, Small} from 'common/Text/Text';
import {headings} from 'domain/spreadsheets/index';
import strings from 'localization/strings';
import ColumnPicker from './ColumnPicker';

const words = strings.spreadsheets;

export function SheetCard({file, preview, showTable}) {
  return file.tables.length > 1 ? (
    <Card>
      <SelectField
        label={words.sheet}
        hint={words.sheetHint}
        options={file.tables.map(({name, hidden}) => ({
          value: name,
          label: hidden ? words.hiddenSheet(name) : name,
        }))}
        value={preview.table.name}
        onChange={name => showTable(file.tables.find(it => it.name === name))}
      />
    </Card>
  ) : null;
}

/** Asks for each required column that was not found. */
export function MissingColumns({preview, choices, choose}) {
  return preview.questions
    .filter(question => question.column)
    .map(({column, message}) => (
      <Banner key={column} tone="caution" title={message}>
        <ColumnPicker
          label={headings[column]}
          column={column}
          from={preview.fileColumns}
          choices={choices}
          choose={choose}
        />
      </Banner>
    ));
}

/** How dates and sizes are read: asked where the file leaves it open, and always open to change. */
export function Conventions({preview, choices, choose}) {
  return Object.entries(words.answers).map(([name, answer]) => {
    const question = preview.questions.find(each => each.name === name);
    const value = choices[name] ?? preview[name];
    return question || value ? (
      <Card key={name} title={answer.title}>
        {value ? (
          <Small>{answer.examples[value]}</Small>
        ) : (
          <Body>{question.message}</Body>
        )}
        <Choices
          label={answer.title}
          options={answer.options}
          value={value}
          onChange={chosen => choose({[name]: chosen})}
        />
      </Card>
    ) : null;
  });
}
