import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Banner from 'common/Banner/Banner';
import {formatDevice} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {
  markOvertakenTold,
  readUntoldOvertaken,
} from 'services/records/reports/overtaken';

const words = strings.report.overtaken;

/** Says which of two phones' corrections stands, until the tester has looked at it. */
export default function TwoCorrectionsBanner() {
  const navigation = useNavigation();
  const write = useWrite();
  const {data} = useRead(readUntoldOvertaken, useToday());
  if (!data) {
    return null;
  }
  const {report, standing} = data;
  async function open() {
    await write(markOvertakenTold, report.id);
    navigation.navigate(ROUTES.report, {reportId: standing.id});
  }
  return (
    <Banner
      tone="caution"
      title={words.title(formatDevice(standing.frozen.header.device))}
      text={words.text(standing.frozen.number, report.frozen.number)}>
      <Button label={words.open} onPress={open} />
    </Banner>
  );
}
