import * as screens from 'components/index';

/** A phone has every screen in its bundle. */
export const loadScreens = () => {};

export const getScreens = () => screens;
