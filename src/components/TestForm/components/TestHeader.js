import Button, {Tap} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {Grow, Row, Wrap} from 'common/Layout/Layout';
import {Small, Strong} from 'common/Text/Text';
import TesterSheet from 'containers/RecordFields/TesterSheet';
import {
  formatSiteInFull,
  formatSize,
  formatType,
  joinParts,
  terms,
} from 'domain/index';
import strings from 'localization/strings';
import {useState} from 'react';
import {useFormPart} from '../formState';
import styles from '../styles';
import DeviceSheet from './DeviceSheet';
import HistoryBanner from './HistoryBanner';

const words = strings.test;

/** What the tester holds against the device in front of them. */
function Nameplate({device, unit}) {
  const {serial, sizeMm, meterNo} = device;
  const facts = [
    serial && words.serial(serial),
    sizeMm && formatSize(sizeMm, unit),
    meterNo && words.meter(meterNo),
  ];
  return (
    <Wrap style={styles.facts}>
      {facts.filter(Boolean).map(fact => (
        <Small key={fact} tone="ink">
          {fact}
        </Small>
      ))}
    </Wrap>
  );
}

/** What the test is of. Nothing here is typed again, and a tap corrects the device. */
export default function TestHeader({edit}) {
  const [header, current] = useFormPart(state => [
    state.basis.header,
    state.current,
  ]);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const {site, device, tester: signer} = header;
  const {notes} = current.device;
  const lines = [
    [joinParts([device.make, device.model], ' '), formatSiteInFull(site)],
    [signer.name, signer.licenceNo && words.licence(signer.licenceNo)],
  ].map(parts => joinParts(parts, ' · '));
  const unsigned = ![signer, current.tester].some(
    it => it.name && it.licenceNo,
  );
  return (
    <>
      <Tap style={styles.header} onPress={() => setSheet('device')}>
        <Row>
          <Grow>
            <Strong>
              {device.locationDesc || formatType(device, terms.deviceTypes)}
            </Strong>
          </Grow>
          <Row style={styles.editCue}>
            <Icon name="pencil-outline" size={16} />
            <Small tone="ink">{strings.edit}</Small>
          </Row>
        </Row>
        <Nameplate device={device} unit={current.tester.unit} />
        <Small>{joinParts(lines, '\n')}</Small>
        {notes ? (
          <Row style={styles.notes}>
            <Icon name="note-text-outline" size={18} tone="muted" />
            <Small tone="ink" numberOfLines={4}>
              {notes}
            </Small>
          </Row>
        ) : null}
      </Tap>
      {unsigned ? (
        <Button
          icon="card-account-details-outline"
          label={words.addTester}
          onPress={() => setSheet('tester')}
        />
      ) : null}
      <HistoryBanner edit={edit} />
      {sheet === 'device' ? <DeviceSheet onClose={close} /> : null}
      {sheet === 'tester' ? (
        <TesterSheet tester={current.tester} onClose={close} />
      ) : null}
    </>
  );
}
