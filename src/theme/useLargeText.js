import {useTextScale} from './textScale';

const LARGE_TEXT = 1.4;

/** Whether text is so large that what shared a line takes more than one. */
export const useLargeText = () => useTextScale() >= LARGE_TEXT;
