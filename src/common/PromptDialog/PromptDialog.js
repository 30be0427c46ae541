import Button from 'common/Button/Button';
import Banner from 'common/Banner/Banner';
import Sheet from 'common/Sheet/Sheet';
import {Body} from 'common/Text/Text';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {hostPrompts} from 'services/prompts';

/** Shows what `ask` is given, one prompt at a time. */
export default function PromptDialog() {
  const [[prompt], setWaiting] = useState([]);

  useEffect(
    () =>
      hostPrompts(next => {
        Keyboard.dismiss();
        setWaiting(waiting => [...waiting, next]);
      }),
    [],
  );

  if (!prompt) {
    return null;
  }

  function answer(value) {
    setWaiting(waiting => waiting.filter(each => each !== prompt));
    prompt.answer(value);
  }

  const buttons = prompt.choices.map(({label, value}, place) => (
    <Button
      key={label}
      kind={place === 0 ? 'filled' : 'quiet'}
      label={label}
      onPress={() => answer(value)}
    />
  ));
  return (
    <Sheet title={prompt.title} footer={buttons} onDismiss={() => answer()}>
      {prompt.points?.map(point => (
        <Banner key={point.title ?? point.text} {...point} />
      ))}
      {prompt.body ? <Body>{prompt.body}</Body> : null}
    </Sheet>
  );
}
