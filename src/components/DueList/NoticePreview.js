import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Collapsible from 'common/Collapsible/Collapsible';
import {Body, Small, Strong} from 'common/Text/Text';
import WordingSheet from 'containers/Notices/WordingSheet';
import {ContactedPill} from 'containers/Pills/BookingPill';
import {formatSite, writeNotice} from 'domain/index';
import ShowMore from 'common/ShowMore/ShowMore';
import strings from 'localization/strings';
import uniq from 'lodash/uniq';
import {useState} from 'react';
import {View} from 'react-native';

const words = strings.notices;

const renderNotice = ({id, customer, to, reason, devices}) => (
  <View key={id}>
    <Body>{customer.name}</Body>
    <Small tone="ink">{words.reasons[reason] ?? to.join(', ')}</Small>
    <Small numberOfLines={2}>
      {`${strings.deviceCount(devices.length)} · ${uniq(devices.map(it => formatSite(it.site))).join(', ')}`}
    </Small>
    <ContactedPill contact={devices[0].contact} />
  </View>
);

function Sample({notice: {way, customer, devices}, tester, today}) {
  const [editing, setEditing] = useState(false);
  const {subject, body} = writeNotice({way, tester, devices, today});
  return (
    <Card>
      <Small>{words.sample(customer.name)}</Small>
      <Strong>{subject}</Strong>
      <Small tone="ink">{body}</Small>
      <Button
        kind="small"
        label={words.wording.edit}
        onPress={() => setEditing(true)}
      />
      {editing ? (
        <WordingSheet tester={tester} onClose={() => setEditing(false)} />
      ) : null}
    </Card>
  );
}

/** Who gets what by a `plan` of `planNotices`, and the first notice in full. */
export default function NoticePreview({plan, today}) {
  const {tester} = plan;
  const first = plan.email[0] ?? plan.letter[0];
  return (
    <>
      {tester.name || tester.company ? null : (
        <Banner tone="caution" text={words.unsigned} />
      )}
      {Object.keys(words.groups)
        .filter(way => plan[way].length > 0)
        .map(way => (
          <Collapsible key={way} title={words.groups[way](plan[way].length)}>
            <ShowMore items={plan[way]} atFirst={20}>
              {renderNotice}
            </ShowMore>
          </Collapsible>
        ))}
      {first ? (
        <Sample notice={first} tester={tester} today={today} />
      ) : (
        <Body>{words.nobody}</Body>
      )}
    </>
  );
}
