import Card, {Fact} from 'common/Card/Card';
import {Toggle} from 'common/Choices/Choices';
import {Strong} from 'common/Text/Text';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {View} from 'react-native';
import {readTester} from 'services/records/settings/tester';
import {formatRecord, formatValue, getFieldLabels} from './mergeText';

const words = strings.merge;

function Question({label, question, format, onChoose}) {
  const {field, answer} = question;
  return (
    <View role="radiogroup" aria-label={words.question(label)}>
      <Strong tone="caution">{words.question(label)}</Strong>
      {['kept', 'other'].map(side => (
        <Toggle
          key={side}
          role="radio"
          label={format(field, question[side])}
          checked={answer === side}
          onPress={() => onChoose({[field]: side})}
        />
      ))}
    </View>
  );
}

/** One pair: its questions, then all else that the one record will hold. An `optional` pair can stay two. */
export default function MergeCard({step, optional, onChoose}) {
  const {type, record, questions, names, apart, nextDue, childCount} = step;
  const unit = useRead(readTester).data?.unit;
  const format = (field, value) => formatValue(field, value, {names, unit});
  const labels = getFieldLabels(type);
  const values = {...record, nextDue, childCount};
  const settled = Object.keys(labels).filter(
    field => !questions.some(question => question.field === field),
  );
  return (
    <Card title={formatRecord(type, record)}>
      {optional ? (
        <Toggle
          label={words.makeOne[type]}
          checked={!apart}
          onPress={() => onChoose({apart: !apart})}
        />
      ) : null}
      {apart ? null : (
        <>
          {questions.map(question => (
            <Question
              key={question.field}
              label={labels[question.field]}
              {...{question, format, onChoose}}
            />
          ))}
          {settled.map(field => (
            <Fact
              key={field}
              label={labels[field]}
              value={format(field, values[field])}
            />
          ))}
        </>
      )}
    </Card>
  );
}
