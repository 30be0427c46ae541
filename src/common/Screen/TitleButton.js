import Button, {IconButton} from 'common/Button/Button';
import {useLargeText} from 'theme/useLargeText';
import {useWideScreen} from './WideScreen';

/** An action beside a screen's title. With large text, or if `minor` on a phone, it leaves its word's room to the title. */
export default function TitleButton({minor, ...props}) {
  const isWide = useWideScreen();
  return useLargeText() || (minor && !isWide) ? (
    <IconButton {...props} />
  ) : (
    <Button kind="small" {...props} />
  );
}
