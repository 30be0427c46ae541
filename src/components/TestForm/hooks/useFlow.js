import {isMarkOnly, VALVES_BY_TYPE} from 'domain/index';
import memoize from 'lodash/memoize';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {LINE_PRESSURE} from '../readingState';

/** Where a problem is shown, unless that is at its own field. */
const PLACES = {
  testDate: 'dates',
  gaugeId: 'dates',
  gaugeCertDate: 'dates',
  unit: 'readings',
};

const getPlace = problem => PLACES[problem] ?? problem.replace(/Mark$/, '');

function createFlow(form) {
  const getAnchor = memoize(() => ({current: null}));

  /** Goes to the pressure after `field`, or to the first. After the last, it puts the keyboard away. */
  function next(field) {
    const {header, options} = form.getState().basis;
    const steps = [...VALVES_BY_TYPE[header.device.type], LINE_PRESSURE];
    const following = steps[steps.findIndex(step => step.field === field) + 1];
    if (!following || isMarkOnly(following, options)) {
      Keyboard.dismiss();
    }
    getAnchor(following?.field).current?.focus({nearest: true});
  }

  return {
    getAnchor,
    next,
    /** Goes to the first pressure, and brings as many as fit into view once the dates have folded. */
    begin() {
      next();
      requestAnimationFrame(() => getAnchor('readings').current?.reveal());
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
