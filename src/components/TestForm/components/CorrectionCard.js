import {useNavigation} from '@react-navigation/native';
import {Chip} from 'common/Choices/Choices';
import Collapsible from 'common/Collapsible/Collapsible';
import {useAnchor} from 'common/Field/Field';
import {Wrap} from 'common/Layout/Layout';
import Banner from 'common/Banner/Banner';
import AuthoritySheet from 'containers/RecordFields/AuthoritySheet';
import TesterSheet from 'containers/RecordFields/TesterSheet';
import {Small} from 'common/Text/Text';
import {
  getCurrentCriteria,
  labels,
  listDifferences,
  withRecordEdit,
  withTodaysDetails,
} from 'domain/index';
import {useDatabase} from 'hooks/useDatabase';
import strings from 'localization/strings';
import pick from 'lodash/pick';
import {ROUTES} from 'navigation/routes';
import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {tell} from 'services/prompts';
import {followRecordEdits} from 'services/records/reports/recordEdits';
import {useFormPart, useFormStore} from '../formState';
import styles from '../styles';
import UnitChoice from './UnitChoice';

const words = strings.test.correction;

export const describeDifference = ({label, reported, today}) => ({
  tone: 'caution',
  title: label,
  text: words.difference(reported, today),
});

/** Puts each edit made from the correction into it: in a sheet over it, or on a screen that the returned function opens. */
function useRecordEdits(edit) {
  const db = useDatabase();
  const form = useFormStore();
  const navigation = useNavigation();
  const opened = useRef(false);
  useEffect(
    () => navigation.addListener('focus', () => (opened.current = false)),
    [navigation],
  );
  useEffect(
    () =>
      followRecordEdits(db, form.getState().current, {
        isOwn: () => opened.current || navigation.isFocused(),
        onEdit(before, current) {
          form.set({current});
          edit(draft => withRecordEdit(draft, before, current));
        },
        onError: error => tell(words.title, error.message),
      }),
    [db, form, navigation, edit],
  );
  return (...route) => {
    opened.current = true;
    navigation.navigate(...route);
  };
}

/** The id of the report's authority, if that had its own limits then or has them now. */
function getLimitsOwnerId({unit, frozen: {header, limitsOf}}, current) {
  const {device, authority} = header;
  const today = getCurrentCriteria(device.type, unit, {...current, authority});
  return (limitsOf ?? today.limitsOf) && authority?.id;
}

function SourceLinks({current, draft, navigate}) {
  const {gaugeId} = draft;
  const {customer, site, authority, device, tester} = current;
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const authorityId = getLimitsOwnerId(draft, current);
  const links = {
    ...(gaugeId && {
      [labels.gauge]: () => navigate(ROUTES.gaugeForm, {gaugeId}),
    }),
    [strings.limits.title]: () => navigate(ROUTES.passLimits, {authorityId}),
    [labels.customer]: () =>
      navigate(ROUTES.customerForm, {customerId: customer.id}),
    [labels.site]: () =>
      navigate(ROUTES.siteForm, {customerId: customer.id, siteId: site.id}),
    ...(authority && {[labels.authority]: () => setSheet('authority')}),
    [labels.device]: () =>
      navigate(ROUTES.deviceForm, {
        siteId: site.id,
        deviceId: device.id,
        mode: 'edit',
      }),
    [labels.tester]: () => setSheet('tester'),
  };
  return (
    <Wrap>
      {Object.entries(links).map(([label, open]) => (
        <Chip key={label} icon="pencil-outline" label={label} onPress={open} />
      ))}
      {sheet === 'authority' ? (
        <AuthoritySheet authority={authority} onClose={close} />
      ) : null}
      {sheet === 'tester' ? (
        <TesterSheet tester={tester} onClose={close} />
      ) : null}
    </Wrap>
  );
}

/** The ways to correct what is not typed on the form: the unit, gauge, limits and header. */
export default function CorrectionCard({edit, flow}) {
  const navigate = useRecordEdits(edit);
  const {current, ...draft} = useFormPart(state => ({
    current: state.current,
    ...pick(state.draft, ['frozen', 'unit', 'testDate']),
    ...pick(state.draft, ['gaugeId', 'gaugeCertDate']),
  }));
  const take = ({label}) => edit(it => withTodaysDetails(it, [label], current));
  return (
    <View
      ref={useAnchor(flow.getAnchor('differences'))}
      collapsable={false}
      style={styles.block}>
      <Collapsible title={words.title} summary={words.summary}>
        <UnitChoice edit={edit} />
        <Small>{words.about}</Small>
        <SourceLinks current={current} draft={draft} navigate={navigate} />
      </Collapsible>
      {listDifferences(draft, current).map(it => (
        <Banner key={it.label} {...describeDifference(it)}>
          <Chip label={words.take(it.label)} onPress={() => take(it)} />
        </Banner>
      ))}
    </View>
  );
}
