import Card from 'common/Card/Card';
import {Wrap} from 'common/Layout/Layout';
import {ResultPill} from 'common/Pill/Pill';
import {Small, Strong} from 'common/Text/Text';
import {formatDay, joinParts} from 'domain/index';
import strings from 'localization/strings';
import {View} from 'react-native';

const words = strings.report;

/** The last test that an imported list gave. It has no report to open. */
export default function ImportedTestRow({testDate, result}) {
  return (
    <Card>
      <View>
        <Strong>
          {joinParts(
            [words.kinds.test, testDate && formatDay(testDate)],
            ' · ',
          )}
        </Strong>
        <Small>{words.imported}</Small>
      </View>
      {result ? (
        <Wrap>
          <ResultPill result={result} />
        </Wrap>
      ) : null}
    </Card>
  );
}
