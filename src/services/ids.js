import {v4} from 'uuid';

// Hermes has no Web Crypto; index.js installs the phone's random source.
export const newId = () => v4();
