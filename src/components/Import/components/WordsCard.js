import Card from 'common/Card/Card';
import SelectField from 'common/Field/SelectField';
import {Small} from 'common/Text/Text';
import {terms} from 'domain/index';
import ShowMore from 'common/ShowMore/ShowMore';
import strings from 'localization/strings';
import map from 'lodash/map';
import truncate from 'lodash/truncate';

const words = strings.spreadsheets.unknownWords;

const NAMES = {type: terms.deviceTypes, result: words.results};

/** Asks once what each unknown type or result word means. */
export default function WordsCard({preview: {unknownWords}, choices, choose}) {
  const {meanings} = choices;
  return unknownWords.length > 0 ? (
    <Card title={words.title}>
      <Small>{words.hint}</Small>
      <ShowMore items={unknownWords} atFirst={5}>
        {({key, topic, text}) => (
          <SelectField
            key={key}
            optional
            label={words[topic](truncate(text, {length: 60}))}
            options={map(NAMES[topic], (label, value) => ({label, value}))}
            value={meanings?.[key]}
            onChange={value => choose({meanings: {...meanings, [key]: value}})}
          />
        )}
      </ShowMore>
    </Card>
  ) : null;
}
