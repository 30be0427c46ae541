import {zodResolver} from '@hookform/resolvers/zod';
import {useCallback, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useDatabase} from './useDatabase';
import {useOneAtATime} from './useOneAtATime';

/**
 * A form over a domain schema. `submit(then)` checks it, runs
 * `save(db, values, base)` and then `then(values)`. `base` is the values that the
 * form opened with. A failed check or write stays in `failure`, as does all input.
 */
export function useRecordForm({schema, values, save}) {
  const db = useDatabase();
  const [failure, setFailure] = useState(null);
  const [base] = useState(values);
  const form = useForm({resolver: zodResolver(schema), defaultValues: base});

  const submit = useOneAtATime(then =>
    form
      .handleSubmit(async checked => {
        await save(db, checked, base);
        setFailure(null);
        then(checked);
      })()
      .catch(setFailure),
  );

  const [errorsShown, setErrorsShown] = useState(0);
  const noteErrorShown = useCallback(() => {
    setErrorsShown(count => count + 1);
    return () => setErrorsShown(count => count - 1);
  }, []);

  return {...form, submit, failure, errorsShown, noteErrorShown};
}
