// react-native-web writes sizes in pixels, which ignore the browser's text size.
const SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const scaled = (size, maxScale = Infinity) =>
  size * Math.min(SCALE, maxScale);

export const useTextScale = () => SCALE;
