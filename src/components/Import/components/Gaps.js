import {Tap} from 'common/Button/Button';
import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import {Grow, Row} from 'common/Layout/Layout';
import Banner from 'common/Banner/Banner';
import {Small, Strong} from 'common/Text/Text';
import ShowMore from 'common/ShowMore/ShowMore';
import strings from 'localization/strings';
import xor from 'lodash/xor';
import ColumnPicker from './ColumnPicker';

const words = strings.spreadsheets;

/** Devices that would get no reminder, and the likeliest cure. */
export function NoDueDates({preview, choices, choose}) {
  const {withoutDue, columns, unused} = preview;
  return withoutDue > 0 ? (
    <Banner
      tone="caution"
      title={words.withoutDue(withoutDue)}
      text={words.withoutDueHint}>
      {!Number.isInteger(columns.nextDue) && unused.length > 0 ? (
        <ColumnPicker
          label={words.dueColumn}
          column="nextDue"
          from={unused}
          choices={choices}
          choose={choose}
        />
      ) : null}
    </Banner>
  ) : null;
}

function UnusedColumn({name, example, checked, onPress}) {
  return (
    <Tap
      role="checkbox"
      aria-label={name}
      aria-checked={checked}
      onPress={onPress}>
      <Row>
        <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} />
        <Grow>
          <Strong>{name}</Strong>
          <Small>{words.example(example)}</Small>
        </Grow>
      </Row>
    </Tap>
  );
}

/** The columns that hold something and give no field. Each can go into the notes. */
export function UnusedColumns({preview: {unused}, choices, choose}) {
  const {toNotes = []} = choices;
  return unused.length > 0 ? (
    <Card title={words.unused(unused.length)}>
      <Small>{words.unusedHint}</Small>
      <ShowMore items={unused} atFirst={5}>
        {column => (
          <UnusedColumn
            key={column.place}
            {...column}
            checked={toNotes.includes(column.place)}
            onPress={() => choose({toNotes: xor(toNotes, [column.place])})}
          />
        )}
      </ShowMore>
    </Card>
  ) : null;
}
