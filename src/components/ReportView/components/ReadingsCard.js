import Card from 'common/Card/Card';
import {Spread} from 'common/Layout/Layout';
import Banner from 'common/Banner/Banner';
import {ResultPill} from 'common/Pill/Pill';
import {Body, Small, Title} from 'common/Text/Text';
import {joinParts} from 'domain/index';
import strings from 'localization/strings';
import {View} from 'react-native';

export default function ReadingsCard({title, rows, note, warnings}) {
  return (
    <Card title={title}>
      {rows.map(({label, value, limit, mark, verdict}) => (
        <View key={label}>
          <Spread>
            <Body>{label}</Body>
            <Title role={undefined}>{value}</Title>
          </Spread>
          <Spread>
            <Small>
              {joinParts([limit && strings.test.minimum(limit), mark], ' · ')}
            </Small>
            <ResultPill result={verdict} />
          </Spread>
        </View>
      ))}
      {note ? <Small>{note}</Small> : null}
      {warnings.map(text => (
        <Banner key={text} tone="caution" text={text} />
      ))}
    </Card>
  );
}
