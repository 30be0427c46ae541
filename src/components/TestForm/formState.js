import {configureStore, createSelector} from '@reduxjs/toolkit';
import {basisOf, dayOf, reviewReport} from 'domain/index';
import {createContext} from 'react';
import {createSelectorHook, createStoreHook, shallowEqual} from 'react-redux';

// An open test form has a store of its own. Each part selects only what it
// shows, so a key redraws one input and its remark, and not the form.

export const FormContext = createContext(null);

const selectBasis = createSelector(
  [
    ({draft}) => draft.frozen,
    ({draft}) => draft.unit,
    ({draft}) => draft.gaugeId,
    ({draft}) => draft.replacesId,
    ({draft}) => draft.retestOfId,
    ({current}) => current,
  ],
  (frozen, unit, gaugeId, replacesId, retestOfId, current) =>
    basisOf({frozen, unit, gaugeId, replacesId, retestOfId}, current),
);

function judged(state) {
  const basis = selectBasis(state);
  const review = reviewReport(state.draft, basis, dayOf(new Date()));
  return {...state, basis, review};
}

/**
 * The state is the `draft`, the `current` records, the `basis` and `review`
 * that follow from them, and whether Complete was `blocked`.
 */
export function createFormStore(draft, current) {
  const store = configureStore({
    reducer: (state, {change}) => judged({...state, ...change}),
    preloadedState: {draft, current, blocked: false},
    middleware: () => [],
    devTools: false,
  });
  return {...store, set: change => store.dispatch({type: 'set', change})};
}

export const useFormStore = createStoreHook(FormContext);

const useSelector = createSelectorHook(FormContext);

/** What `select` takes from the state. It redraws when a value in that changes. */
export const useFormPart = select => useSelector(select, shallowEqual);

/** What is missing is pointed out only after Complete; what is wrong, once `entered`. */
export const problemOf = ({review, blocked}, name, entered) =>
  blocked || entered ? review.problems[name] : undefined;
