import Button from 'common/Button/Button';
import SelectField from 'common/Field/SelectField';
import AuthoritySheet from 'common/RecordFields/AuthoritySheet';
import {labels} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {useState} from 'react';
import {readAuthorities} from 'services/records/authorities';

export default function AuthorityField(props) {
  const {data: authorities = [], error} = useRead(readAuthorities);
  const [adding, setAdding] = useState(false);
  return (
    <>
      <SelectField
        {...props}
        optional
        label={labels.authority}
        error={props.error ?? error?.message}
        options={authorities.map(({id, name}) => ({value: id, label: name}))}
        beside={
          <Button label={strings.addNew} onPress={() => setAdding(true)} />
        }
      />
      {adding ? (
        <AuthoritySheet
          onSaved={({id}) => props.onChange(id)}
          onClose={() => setAdding(false)}
        />
      ) : null}
    </>
  );
}
