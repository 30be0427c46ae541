import {createContext, useContext} from 'react';
import {useWatch} from 'react-hook-form';

const ScopeContext = createContext('');

/** In a form of several records, the fields inside belong to the one under `name`. With no name, they belong to the form itself. */
export default function FieldScope({name, children}) {
  return <ScopeContext value={name ? `${name}.` : ''}>{children}</ScopeContext>;
}

/** Gives a function from a field's name to its path in the form. */
export function useFieldPath() {
  const scope = useContext(ScopeContext);
  return name => scope + name;
}

/** The present values of some fields. */
export const useFieldValues = (...names) =>
  useWatch({name: names.map(useFieldPath())});
