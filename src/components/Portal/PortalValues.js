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

/** A tap copies a value. The last one copied stays marked, to keep the tester's place. */
export default function PortalValues({report}) {
  const isWide = useWideScreen();
  const [copied, setCopied] = useState(null);
  const copy = (label, value) =>
    copyText(value).then(
      () => setCopied(label),
      error => tell(strings.filing.portal.notCopied, error.message),
    );
  return (
    <Card style={styles.values}>
      {listPortalValues(report).map(({label, value}) => (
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
              <Strong numberOfLines={2}>{value}</Strong>
            </Grow>
          </Row>
        </Tap>
      ))}
    </Card>
  );
}
