import {createContext, useContext} from 'react';

export const WideScreen = createContext(false);

/** Whether the `Screen` around this asks for the width, and has it. */
export const useWideScreen = () => useContext(WideScreen);
