import {configureStore, createSelector} from '@reduxjs/toolkit';
import {
  findReportBefore,
  getBasis,
  reviewReport,
  toLocalDay,
} from 'domain/index';
import {createContext} from 'react';
import {createSelectorHook, createStoreHook, shallowEqual} from 'react-redux';

// An open test form has a store of its own. Each part selects only what it
// shows, so a key redraws one input and its message, and not the form.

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
    getBasis({frozen, unit, gaugeId, replacesId, retestOfId}, current),
);

function judge(state) {
  const {draft, current} = state;
  const basis = selectBasis(state);
  const earlier =
    basis.before ?? findReportBefore(current.history, draft.replacesId);
  const lastReadings = earlier?.unit === draft.unit ? earlier.readings : null;
  const review = reviewReport(
    draft,
    basis,
    toLocalDay(new Date()),
    lastReadings,
  );
  return {...state, basis, earlier, review};
}

/**
 * The state is the `draft`, the `current` records, the site that it was `openedAt`,
 * whether Complete was `blocked`, and what follows from them: the `basis`, the
 * `earlier` test that readings are compared with, and the `review`.
 */
export function createFormStore({report}, current) {
  const store = configureStore({
    reducer: (state, {change}) => judge({...state, ...change}),
    preloadedState: {
      draft: report,
      current,
      openedAt: current.site,
      blocked: false,
    },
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
export const getProblem = ({review, blocked}, name, entered) =>
  blocked || entered ? review.problems[name] : undefined;

/** The `value` and `error` of one of the draft's own fields. */
export const useField = name =>
  useFormPart(state => ({
    value: state.draft[name],
    error: getProblem(state, name, state.draft[name]),
  }));
