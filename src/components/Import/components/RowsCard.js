import Card from 'common/Card/Card';
import {Body, Small, Strong} from 'common/Text/Text';
import ShowMore from 'common/ShowMore/ShowMore';
import strings from 'localization/strings';
import {View} from 'react-native';

const words = strings.spreadsheets;

const TONES = {problems: 'fail', warnings: 'caution'};

/** The rows of one `kind`, such as 'problems', each with its cause. */
export default function RowsCard({kind, preview}) {
  const rows = preview[kind];
  return rows.length > 0 ? (
    <Card title={words[kind].title(rows.length)}>
      <Small>{words[kind].hint}</Small>
      <ShowMore items={rows} atFirst={5}>
        {({row, message}) => (
          <View key={row}>
            <Strong tone={TONES[kind]}>{words.row(row)}</Strong>
            <Body>{message}</Body>
          </View>
        )}
      </ShowMore>
    </Card>
  ) : null;
}
