import escape from 'lodash/escape.js';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function render(value) {
  if (Array.isArray(value)) {
    return value.map(render).join('');
  }
  return value instanceof Markup ? value.source : escape(value || '');
}

/** A template tag that escapes every value which it did not itself make. */
export const markup = (parts, ...values) =>
  new Markup(
    parts.reduce((all, part, i) => all + render(values[i - 1]) + part),
  );
