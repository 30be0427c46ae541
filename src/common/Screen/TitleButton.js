import Button, {IconButton} from 'common/Button/Button';
import {useLargeText} from 'theme/useLargeText';

/** An action beside a screen's title. With large text, the title needs its word's room. */
export default function TitleButton(props) {
  return useLargeText() ? (
    <IconButton {...props} />
  ) : (
    <Button kind="small" {...props} />
  );
}
