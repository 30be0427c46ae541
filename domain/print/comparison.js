import differenceWith from 'lodash/differenceWith.js';
import intersectionWith from 'lodash/intersectionWith.js';
import isEqual from 'lodash/isEqual.js';
import {joinParts} from '../naming.js';
import {printed} from '../wording/index.js';

const listFacts = ({tables, sections}) =>
  [...tables, ...Object.values(sections)]
    .flatMap(({rows}) => rows)
    // These follow from the rest, and a draft has neither.
    .filter(({label}) => ![printed.nextDue, printed.retestBy].includes(label))
    .map(({label, value, mark}) => ({
      label,
      value: joinParts([value, mark], ' · '),
    }));

/** For each of some reports' descriptions, the rows that the others do not all share. */
export function listDistinctFacts(descriptions) {
  const facts = descriptions.map(listFacts);
  const shared = intersectionWith(...facts, isEqual);
  return facts.map(own => differenceWith(own, shared, isEqual));
}
