import {useWindowDimensions} from 'react-native';

/** The phone applies the system's text size itself. */
export const scaled = size => size;

export const useTextScale = () => useWindowDimensions().fontScale;
