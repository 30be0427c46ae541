import {v4, v5} from 'uuid';

// Hermes has no Web Crypto; index.js installs the phone's random source.
export const newId = () => v4();

/** The same id for the same name, on every phone. */
export const idFrom = name => v5(name, v5.URL);
