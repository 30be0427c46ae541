// Each group is a word in full, its usual short form, and any others.
const parseGroups = text => text.split(',').map(it => it.trim().split(' '));

const STREET_GROUPS = parseGroups(
  `street st, road rd, avenue ave av, drive dr, lane ln, court ct, place pl, boulevard blvd,
  highway hwy, parkway pkwy, circle cir, terrace ter tce, crescent cres, square sq, trail trl,
  parade pde, close cl, route rte`,
);

const GROUPS = STREET_GROUPS.concat(
  parseGroups(
    `mount mt, saint st, fort ft, point pt, building bldg, north n nth, south s sth, east e,
    west w, northeast ne, northwest nw, southeast se, southwest sw`,
  ),
);

export const STREET_TYPES = STREET_GROUPS.flat();

const SPELLINGS = new Map(
  GROUPS.flat().map(word => [
    word,
    GROUPS.filter(group => group.includes(word)).flat(),
  ]),
);

/** The ways to write a word that has a short form. "st" gives "street" and "saint". */
export const listSpellings = word => SPELLINGS.get(word) ?? [];

export const abbreviate = word => listSpellings(word)[1] ?? word;
