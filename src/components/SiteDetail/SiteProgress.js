import {Grow, Row} from 'common/Layout/Layout';
import ProgressBar from 'common/ProgressBar/ProgressBar';
import {Strong} from 'common/Text/Text';
import {isRoundUnderWay} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {readSiteProgress} from 'services/records/due/siteRound';

/** How far the round of a site's devices has come. */
export default function SiteProgress({siteId}) {
  const {data} = useRead(readSiteProgress, siteId, useToday());
  return data && isRoundUnderWay(data) ? (
    <Row>
      <Strong>{strings.report.progress(data.done, data.total)}</Strong>
      <Grow>
        <ProgressBar share={data.done / data.total} aria-hidden />
      </Grow>
    </Row>
  ) : null;
}
