import {Tap} from 'common/Button/Button';
import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import {Grow, Row} from 'common/Layout/Layout';
import {useWideScreen} from 'common/Screen/WideScreen';
import {Small, Strong} from 'common/Text/Text';
import {listPortalValues} from 'domain/index';
import strings from 'localization/strings';
import {useState} from 'react';
import {copyText} from 'services/clipboard';
import {tell} from 'services/prompts';
import styles from './styles';

/** More values than this fit a desk screen only at one line each. */
const MOST_WRAPPED = 35;

/** A tap copies a value. The last one copied stays marked, to keep the tester's place. */
export default function PortalValues({report}) {
  const isWide = useWideScreen();
  const [copied, setCopied] = useState(null);
  const values = listPortalValues(report);
  const lines = isWide && values.length > MOST_WRAPPED ? 1 : 2;
  const copy = (label, value) =>
    copyText(value).then(
      () => setCopied(label),
      error => tell(strings.filing.portal.notCopied, error.message),
    );
  return (
    <Card style={styles.values}>
      {values.map(({label, value, mark}) => (
        <Tap
          key={label}
          style={[
            styles.value,
            isWide && styles.wideValue,
            label === copied && styles.copied,
          ]}
          onPress={() => copy(label, value)}>
          <Small>{label}</Small>
          <Row>
            <Icon
              name={label === copied ? 'check' : 'content-copy'}
              size={16}
              tone="muted"
            />
            <Grow>
              <Strong numberOfLines={lines}>
                {value}
                {mark ? <Small> · {mark}</Small> : null}
              </Strong>
            </Grow>
          </Row>
        </Tap>
      ))}
    </Card>
  );
}
