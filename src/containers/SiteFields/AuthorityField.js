import Button from 'common/Button/Button';
import SelectField from 'common/Field/SelectField';
import {useFieldValues} from 'common/Form/FieldScope';
import AuthoritySheet from 'containers/RecordFields/AuthoritySheet';
import {labels} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {useEffect, useState} from 'react';
import {
  readAuthorities,
  suggestAuthority,
} from 'services/records/entry/authorities';

/** With `suggest`, it follows the town that is typed until the tester chooses. */
export default function AuthorityField({suggest, onChange, ...props}) {
  const {data: authorities = [], error} = useRead(readAuthorities);
  const [city, region] = useFieldValues('city', 'region');
  const {data: suggestedId = null} = useRead(suggestAuthority, {city, region});
  const [following, setFollowing] = useState(suggest);
  const [adding, setAdding] = useState(false);

  const behind = following && suggestedId !== props.value;
  useEffect(() => {
    if (behind) {
      onChange(suggestedId);
    }
  }, [behind, suggestedId, onChange]);

  function choose(id) {
    setFollowing(false);
    onChange(id);
  }

  return (
    <>
      <SelectField
        {...props}
        optional
        label={labels.authority}
        error={props.error ?? error?.message}
        hint={following && props.value && strings.site.suggested(city.trim())}
        options={authorities.map(({id, name}) => ({value: id, label: name}))}
        onChange={choose}
        beside={
          <Button label={strings.addNew} onPress={() => setAdding(true)} />
        }
      />
      {adding ? (
        <AuthoritySheet
          onSaved={({id}) => choose(id)}
          onClose={() => setAdding(false)}
        />
      ) : null}
    </>
  );
}
