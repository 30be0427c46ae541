import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import {Chip} from 'common/Choices/Choices';
import Collapsible from 'common/Collapsible/Collapsible';
import {Wrap} from 'common/Layout/Layout';
import Banner from 'common/Banner/Banner';
import TesterSheet from 'containers/RecordFields/TesterSheet';
import {Small} from 'common/Text/Text';
import {
  getCurrentHeader,
  formatGauge,
  hasCurrentCriteria,
  isCurrentHeader,
  labels,
  withCurrentCriteria,
  withCurrentGauge,
  withHeader,
} from 'domain/index';
import strings from 'localization/strings';
import isMatch from 'lodash/isMatch';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {useFormPart} from '../formState';
import {getGauge} from '../gaugeState';
import UnitChoice from './UnitChoice';

const words = strings.test.correction;

/** Each part that the correction has from its report and that has changed since, with the edit that takes it. */
function listUpdates({draft, basis, current}) {
  const header = getCurrentHeader(basis.header, current);
  const gauge = getGauge({draft, current});
  return [
    !isCurrentHeader(basis.header, current) && {
      text: words.header,
      label: words.takeHeader,
      take: each => withHeader(each, header),
    },
    gauge &&
      !isMatch(gauge, basis.gauge) && {
        text: words.gauge(formatGauge(gauge)),
        label: words.takeGauge,
        take: withCurrentGauge,
      },
    !hasCurrentCriteria(draft, current) && {
      text: words.criteria,
      label: words.takeCriteria,
      take: withCurrentCriteria,
    },
  ].filter(Boolean);
}

function SourceLinks({current: {customer, site, device, tester}, gaugeId}) {
  const {navigate} = useNavigation();
  const [editingTester, setEditingTester] = useState(false);
  const links = {
    [labels.gauge]: () => navigate(ROUTES.gaugeForm, {gaugeId}),
    [strings.limits.title]: () => navigate(ROUTES.passLimits),
    [labels.customer]: () =>
      navigate(ROUTES.customerForm, {customerId: customer.id}),
    [labels.site]: () =>
      navigate(ROUTES.siteForm, {customerId: customer.id, siteId: site.id}),
    [labels.device]: () =>
      navigate(ROUTES.deviceForm, {
        siteId: site.id,
        deviceId: device.id,
        mode: 'edit',
      }),
    [labels.tester]: () => setEditingTester(true),
  };
  return (
    <Wrap>
      {Object.entries(links).map(([label, open]) => (
        <Chip key={label} icon="pencil-outline" label={label} onPress={open} />
      ))}
      {editingTester ? (
        <TesterSheet tester={tester} onClose={() => setEditingTester(false)} />
      ) : null}
    </Wrap>
  );
}

/** The ways to correct what is not typed on the form: the unit, gauge, limits and header. */
export default function CorrectionCard({edit}) {
  const {basis, current, ...draft} = useFormPart(state => ({
    basis: state.basis,
    current: state.current,
    frozen: state.draft.frozen,
    unit: state.draft.unit,
    gaugeId: state.draft.gaugeId,
  }));
  return (
    <>
      <Collapsible title={words.title} summary={words.summary}>
        <UnitChoice edit={edit} />
        <Small>{words.about}</Small>
        <SourceLinks current={current} gaugeId={draft.gaugeId} />
      </Collapsible>
      {listUpdates({draft, basis, current}).map(({text, label, take}) => (
        <Banner key={label} tone="caution" icon="refresh" text={text}>
          <Button label={label} onPress={() => edit(take)} />
        </Banner>
      ))}
    </>
  );
}
