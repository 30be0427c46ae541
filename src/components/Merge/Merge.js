import Button from 'common/Button/Button';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import {Small} from 'common/Text/Text';
import {useOneAtATime} from 'hooks/useOneAtATime';
import {useRead} from 'hooks/useRead';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {closeScreensFor} from 'navigation/actions';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {toast} from 'services/prompts';
import {previewMerge, saveMerge} from 'services/records/merging/merge';
import MergeCard from './MergeCard';

const words = strings.merge;

/** Shows what two records will become, and asks where their values differ. */
export default function Merge({navigation, route}) {
  const {type, otherId} = route.params;
  const [choices, setChoices] = useState({});
  const request = {...route.params, choices};
  const preview = useRead(previewMerge, request);
  const write = useWrite();
  const merge = useOneAtATime(async () => {
    if (await write(saveMerge, request)) {
      toast(words.done);
      navigation.dispatch(closeScreensFor(otherId, ROUTES.pickDuplicate));
    }
  });
  if (!isReady(preview)) {
    return <LoadingOrErrorScreen title={words.title[type]} query={preview} />;
  }
  const differences = preview.data.flatMap(it =>
    it.apart ? [] : it.questions,
  ).length;
  const choose = id => choice =>
    setChoices({...choices, [id]: {...choices[id], ...choice}});
  return (
    <Screen
      title={words.title[type]}
      footer={
        <>
          {differences > 0 ? (
            <Small>{words.differences(differences)}</Small>
          ) : null}
          <Button kind="filled" label={words.action} onPress={merge} />
        </>
      }>
      <Scroller>
        <Small>{words.note}</Small>
        {preview.data.map((step, place) => (
          <MergeCard
            key={step.other.id}
            step={step}
            optional={place > 0}
            onChoose={choose(step.other.id)}
          />
        ))}
      </Scroller>
    </Screen>
  );
}
