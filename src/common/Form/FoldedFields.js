import Collapsible from 'common/Collapsible/Collapsible';
import has from 'lodash/has';
import {useFormState} from 'react-hook-form';
import {useFieldPath} from './FieldScope';

/** Folds fields away. It opens when one of them, as listed in `names`, is refused. */
export default function FoldedFields({names, ...props}) {
  const paths = names.map(useFieldPath());
  const {errors} = useFormState({name: paths});
  return (
    <Collapsible {...props} keepOpen={paths.some(path => has(errors, path))} />
  );
}
