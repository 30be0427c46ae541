// react-native-web writes sizes in pixels, which ignore the browser's text size.
const SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const scaled = size => size * SCALE;

export const useTextScale = () => SCALE;
