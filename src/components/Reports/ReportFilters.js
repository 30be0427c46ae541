import {Chip} from 'common/Choices/Choices';
import DateField from 'common/Field/DateField';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {Row} from 'common/Layout/Layout';
import {dayRangeSchema, formatDay, terms} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';

const words = strings.filing.filters;

/** Chips that narrow the list. A chip that is on switches off when it is tapped. */
export default function ReportFilters({value, onChange}) {
  const today = useToday();
  const [choosingDays, setChoosingDays] = useState(false);
  const {from, to} = value;
  const todayOnly = {from: today, to: today};
  function chip(label, part) {
    const checked = isMatch(value, part);
    const next = checked ? omit(value, Object.keys(part)) : {...value, ...part};
    return (
      <Chip
        role="checkbox"
        label={label}
        checked={checked}
        onPress={() => onChange(next)}
      />
    );
  }
  const range = words.range(from && formatDay(from), to && formatDay(to));
  return (
    <View>
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        <Row>
          {chip(words.today, todayOnly)}
          {chip(words.unsent, {unsent: true})}
          {chip(terms.results.pass, {result: 'pass'})}
          {chip(terms.results.fail, {result: 'fail'})}
          {(from || to) && !isMatch(value, todayOnly) ? (
            chip(range, {from, to})
          ) : (
            <Chip label={words.dates} onPress={() => setChoosingDays(true)} />
          )}
        </Row>
      </ScrollView>
      {choosingDays ? (
        <FormSheet
          title={words.datesTitle}
          action={words.show}
          schema={dayRangeSchema}
          values={{from: null, to: null}}
          save={(db, days) => onChange({...value, ...days})}
          onClose={() => setChoosingDays(false)}>
          <FormField name="from" as={DateField} label={words.from} optional />
          <FormField name="to" as={DateField} label={words.to} optional />
        </FormSheet>
      ) : null}
    </View>
  );
}
