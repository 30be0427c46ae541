// What react-native-web leaves out for a desk's keyboard. Widgets mark themselves
// with `dataSet`. Screens behind the front one stay in the page, hidden.

const BOX = '[role=checkbox]';

const isShown = element => element.offsetParent !== null;

const findShown = selector =>
  [...document.querySelectorAll(selector)].filter(isShown);

const findSearch = () => findShown('[data-search]')[0];

const getRowButton = row => row?.querySelector('[role=button]');

const listRowButtons = () =>
  [...new Set(findShown('[data-row]').map(getRowButton))].filter(Boolean);

/** The row last used on each open screen, so that the arrows go on from it after Back. */
let lastRows = [];

function rememberRow({target}) {
  const button = getRowButton(target.closest('[data-row]'));
  if (button) {
    lastRows = [
      ...lastRows.filter(it => it.isConnected && !isShown(it)),
      button,
    ];
  }
}

// Each of these answers whether it has dealt with the key.

function focus(element) {
  element?.focus({preventScroll: true});
  element?.scrollIntoView({block: 'nearest'});
  return Boolean(element);
}

function moveInRows(target, step) {
  const buttons = listRowButtons();
  const row = target.closest('[data-row]');
  if (row) {
    const place = buttons.indexOf(getRowButton(row)) + step;
    const box =
      target.matches(BOX) &&
      buttons[place]?.closest('[data-row]').querySelector(BOX);
    return focus(place < 0 ? findSearch() : box || buttons[place]);
  }
  if (target === document.body) {
    return focus(lastRows.find(isShown) ?? (findSearch() && buttons[0]));
  }
  return step > 0 && target === findSearch() && focus(buttons[0]);
}

/** Choosing may move on to the next field, so an arrow only moves, and Space chooses. */
function moveInChoices(target, step) {
  const radios = [
    ...(target.closest('[role=radiogroup]')?.querySelectorAll('[role=radio]') ??
      []),
  ];
  return (
    radios.includes(target) && focus(radios[radios.indexOf(target) + step])
  );
}

function tick(target) {
  const isChoice = target.matches('[role=radio], [role=checkbox]');
  if (isChoice) {
    target.click();
  }
  return isChoice;
}

function goToSearch(target) {
  const search = target.closest('input, textarea, [role=dialog]')
    ? null
    : findSearch();
  search?.click();
  search?.select?.();
  return focus(search);
}

const KEYS = {
  '/': goToSearch,
  ' ': tick,
  Enter: target =>
    target.matches('input[data-search]') && moveInRows(target, 1),
  ArrowDown: target => moveInChoices(target, 1) || moveInRows(target, 1),
  ArrowUp: target => moveInChoices(target, -1) || moveInRows(target, -1),
  ArrowRight: target => moveInChoices(target, 1),
  ArrowLeft: target => moveInChoices(target, -1),
};

function handleKey(event) {
  const {key, target, altKey, ctrlKey, metaKey, isComposing} = event;
  if (!(altKey || ctrlKey || metaKey || isComposing) && KEYS[key]?.(target)) {
    event.preventDefault();
    event.stopPropagation();
  }
}

export function followKeyboard() {
  // On the way down, because a text input stops its keys from bubbling.
  document.addEventListener('keydown', handleKey, {capture: true});
  document.addEventListener('focusin', rememberRow);
}
