import BelowTheFold from 'common/Screen/BelowTheFold';
import {Heading} from 'common/Text/Text';
import {
  hasBypass,
  joinParts,
  terms,
  VALVES_BY_TYPE,
  withLinePressure,
} from 'domain/index';
import strings from 'localization/strings';
import {Fragment} from 'react';
import {LINE_PRESSURE} from '../readingState';
import PressureCard from './PressureCard';
import ReadingCard from './ReadingCard';

/** A card for each valve, in the order of the test, and then the line pressure. */
export default function Readings({device, ...controls}) {
  const serials = {main: device.serial, bypass: device.bypass?.serial};
  const cards = VALVES_BY_TYPE[device.type].map((valve, place, valves) => (
    <Fragment key={valve.field}>
      {hasBypass(device.type) &&
      valve.assembly !== valves[place - 1]?.assembly ? (
        <Heading tone="muted">
          {joinParts(
            [terms.assemblies[valve.assembly], serials[valve.assembly]],
            ' · ',
          )}
        </Heading>
      ) : null}
      <ReadingCard valve={valve} {...controls} />
    </Fragment>
  ));
  return (
    <>
      {cards[0]}
      <BelowTheFold>
        {cards.slice(1)}
        <PressureCard
          {...controls}
          isLast
          valve={LINE_PRESSURE}
          hint={strings.test.skippable}
          onType={text => controls.edit(draft => withLinePressure(draft, text))}
        />
      </BelowTheFold>
    </>
  );
}
