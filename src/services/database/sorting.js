/** 'ASC' or 'DESC' for a list's `sort`, which is `{by, descending}`. */
export const getDirection = sort => (sort.descending ? 'DESC' : 'ASC');

/**
 * What follows ORDER BY. `orders` has the SQL terms for each `by`, and `ties` end
 * in a unique one, so that no row is on two pages. All turn together, so an index serves both ways.
 */
export const orderTerms = (orders, sort, ties) =>
  [...orders[sort.by], ...ties]
    .map(term => `${term} ${getDirection(sort)}`)
    .join(', ');
