import {isMarkOnly, VALVES_BY_TYPE} from 'domain/index';
import memoize from 'lodash/memoize';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {LINE_PRESSURE} from '../readingState';

const DOUBLE_TAP_MS = 500;

/** These problems are shown in another field's part of the form. */
const getPlace = problem =>
  problem === 'gaugeCertDate' ? 'gaugeId' : problem.replace(/Mark$/, '');

function createFlow(form) {
  const getAnchor = memoize(() => ({current: null}));
  let movedAt = 0;

  /** Goes to the pressure after `field`, or to the first. After the last, it puts the keyboard away. */
  function goOn(field) {
    const {header, options} = form.getState().basis;
    const steps = [...VALVES_BY_TYPE[header.device.type], LINE_PRESSURE];
    const next = steps[steps.findIndex(step => step.field === field) + 1];
    if (!next || isMarkOnly(next, options)) {
      Keyboard.dismiss();
    }
    getAnchor(next?.field).current?.focus();
  }

  return {
    getAnchor,
    /** Goes on after a tap that was not "Next", and so may put a mark under the finger. */
    goOnUnasked(field) {
      movedAt = Date.now();
      goOn(field);
    },
    /** Whether a tap on a valve that is still untouched is only the rest of that double tap. */
    isStrayTap: field =>
      Math.abs(Date.now() - movedAt) < DOUBLE_TAP_MS &&
      !form.getState().draft.readings[field],
    /** For "Next", after which every tap counts. */
    next(field) {
      movedAt = 0;
      goOn(field);
    },
    /** Scrolls to a field, or to the problem of this name. */
    show(name) {
      Keyboard.dismiss();
      getAnchor(getPlace(name)).current?.reveal();
    },
  };
}

/** Moves through the form. `getAnchor(name)` is the ref by which a field is focused or scrolled to. */
export const useFlow = form => useState(() => createFlow(form))[0];
