import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import {Grow, Row, Wrap} from 'common/Layout/Layout';
import {RetestPill} from 'containers/Pills/DevicePills';
import Pill, {DraftPill, DuePill, resultLook} from 'common/Pill/Pill';
import {StatePill} from 'containers/ReportRow/ReportPills';
import {Small, Title} from 'common/Text/Text';
import {printed, terms} from 'domain/index';
import strings from 'localization/strings';

function ReportStatePill({state}) {
  if (state === 'draft') {
    return <DraftPill />;
  }
  return state === 'standing' ? (
    <Pill icon="lock-outline" label={strings.report.lockedPill} />
  ) : (
    <StatePill state={state} />
  );
}

function NextTestPill({device}) {
  return device.retestBy ? (
    <RetestPill device={device} />
  ) : (
    <DuePill dueOn={device.nextDue} />
  );
}

/** The result, which loses its colour once it no longer counts. */
export default function ResultBanner({description, state, listedDevice}) {
  const {result, subject, overridden} = description;
  const look = resultLook(result);
  const tone = ['draft', 'standing'].includes(state) ? look.tone : 'neutral';
  return (
    <Card>
      <Row>
        <Icon name={look.icon} size={44} tone={tone} />
        <Grow>
          <Title tone={tone} aria-level={2}>
            {strings.test.result(terms.results[result])}
          </Title>
          <Small>{subject}</Small>
        </Grow>
      </Row>
      <Wrap>
        <ReportStatePill state={state} />
        {overridden ? <Pill tone="caution" label={printed.byOverride} /> : null}
        {listedDevice ? <NextTestPill device={listedDevice} /> : null}
      </Wrap>
    </Card>
  );
}
