import {Tap} from 'common/Button/Button';
import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import {Grow} from 'common/Layout/Layout';
import {Small, Strong} from 'common/Text/Text';
import strings from 'localization/strings';
import {useState} from 'react';
import {View} from 'react-native';
import styles from './styles';

/**
 * A section that stays folded until it is tapped. `summary` says what is inside.
 * `keepOpen` unfolds it, as for an error in it. `inline` leaves out the card.
 */
export default function Collapsible({
  title = strings.moreDetails,
  summary,
  startOpen = false,
  keepOpen = false,
  inline,
  children,
}) {
  const [open, setOpen] = useState(startOpen);
  if (keepOpen && !open) {
    setOpen(true);
  }
  const Frame = inline ? View : Card;
  return (
    <Frame style={styles.frame}>
      <Tap
        aria-label={title}
        aria-expanded={open}
        style={[styles.toggle, !inline && styles.inCard]}
        onPress={() => setOpen(!open)}>
        <Grow>
          <Strong>{title}</Strong>
          {summary && !open ? <Small>{summary}</Small> : null}
        </Grow>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Tap>
      {open ? children : null}
    </Frame>
  );
}
