import Card from 'common/Card/Card';
import Choices from 'common/Choices/Choices';
import SelectField from 'common/Field/SelectField';
import Notice from 'common/Notice/Notice';
import {Body} from 'common/Text/Text';
import strings from 'localization/strings';

const words = strings.sheets;

/** What the file leaves open. An answer stays in view, so that it can be changed. */
export default function Questions({file, preview, choose, showTable}) {
  const {questions, choices, table} = preview;
  return (
    <>
      {file.tables.length > 1 ? (
        <Card>
          <SelectField
            label={words.sheet}
            hint={words.sheetHint}
            options={file.tables.map(({name}) => ({value: name, label: name}))}
            value={table.name}
            onChange={name =>
              showTable(file.tables.find(each => each.name === name))
            }
          />
        </Card>
      ) : null}
      {Object.entries(words.answers).map(([name, {title, options}]) => {
        const question = questions.find(each => each.name === name);
        return question || choices[name] ? (
          <Card key={name} title={title}>
            {question ? <Body>{question.message}</Body> : null}
            <Choices
              label={title}
              options={options}
              value={choices[name]}
              onChange={value => choose({[name]: value})}
            />
          </Card>
        ) : null;
      })}
      {questions
        .filter(question => question.column)
        .map(({column, message}) => (
          <Notice
            key={column}
            tone="caution"
            title={message}
            text={words.matchBelow}
          />
        ))}
    </>
  );
}
