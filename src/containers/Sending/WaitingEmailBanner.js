import Banner from 'common/Banner/Banner';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {listWaitingSends} from 'services/records/sending/sending';

/** Says, before a report is corrected or withdrawn, that its waiting email will not go. */
export default function WaitingEmailBanner({reportId, number}) {
  const {data: sends = []} = useRead(listWaitingSends, reportId);
  return sends.length > 0 ? (
    <Banner tone="caution" text={strings.email.willCancel(number)} />
  ) : null;
}
