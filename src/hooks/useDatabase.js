import {createContext, useContext} from 'react';

export const DatabaseContext = createContext(null);

/** The signed-in account's database. */
export const useDatabase = () => useContext(DatabaseContext);
