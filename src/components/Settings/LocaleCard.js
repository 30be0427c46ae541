import Card from 'common/Card/Card';
import Choices from 'common/Choices/Choices';
import {Small} from 'common/Text/Text';
import {DEFAULT_LOCALE, formatDay, formatTime} from 'domain/index';
import {useToday} from 'hooks/useToday';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {updateTester} from 'services/records/settings/tester';

const words = strings.locale;

export default function LocaleCard({locale = DEFAULT_LOCALE}) {
  const write = useWrite();
  const today = useToday();
  return (
    <Card title={words.title}>
      <Choices
        label={words.title}
        options={words.options}
        value={locale}
        onChange={chosen => write(updateTester, {locale: chosen})}
      />
      <Small>{words.example(formatDay(today), formatTime('14:30'))}</Small>
    </Card>
  );
}
