import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import {Grow, Row, Wrap} from 'common/Layout/Layout';
import Pill, {DraftPill, DuePill, resultLook} from 'common/Pill/Pill';
import {Small, Title} from 'common/Text/Text';
import {printed, terms} from 'domain/index';
import strings from 'localization/strings';

export default function ResultBanner({report, description, nextDue}) {
  const {result, subject, overridden} = description;
  const {tone, icon} = resultLook(result);
  return (
    <Card>
      <Row>
        <Icon name={icon} size={44} tone={tone} />
        <Grow>
          <Title tone={tone} aria-level={2}>
            {strings.test.result(terms.results[result])}
          </Title>
          <Small>{subject}</Small>
        </Grow>
      </Row>
      <Wrap>
        {report.status === 'draft' ? (
          <DraftPill />
        ) : (
          <Pill icon="lock-outline" label={strings.report.lockedPill} />
        )}
        {overridden ? <Pill tone="caution" label={printed.byOverride} /> : null}
        {nextDue ? <DuePill dueOn={nextDue} /> : null}
      </Wrap>
    </Card>
  );
}
