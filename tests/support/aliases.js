import {register} from 'node:module';

// Lets plain Node import the app's services: node --import=./tests/support/aliases.js
register('./aliasHooks.js', import.meta.url);
