import {Tap} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {Grow, Wrap} from 'common/Layout/Layout';
import {Body, Heading, Small, Strong} from 'common/Text/Text';
import {View} from 'react-native';
import {useLargeText} from 'theme/useLargeText';
import styles from './styles';

/** With large text, an `aside` that has no room drops under the title. */
function CardTitle({title, aside}) {
  return useLargeText() ? (
    <Wrap style={[styles.top, styles.largeTop]}>
      <Heading>{title}</Heading>
      {aside}
    </Wrap>
  ) : (
    <View style={styles.top}>
      <Grow>
        <Heading>{title}</Heading>
      </Grow>
      <View style={styles.aside}>{aside}</View>
    </View>
  );
}

/** A white card: a title over a hairline, with an `aside` such as a button. */
export default function Card({title, aside, children, style, ...props}) {
  return (
    <View style={[styles.card, style]} {...props}>
      {title ? <CardTitle title={title} aside={aside} /> : null}
      {children}
    </View>
  );
}

/** A label on the left and its value on the right. Nothing without a value. */
export function Fact({label, value, children}) {
  if (!value && !children) {
    return null;
  }
  return (
    <View style={styles.fact}>
      <Small style={styles.label}>{label}</Small>
      {children ?? <Body selectable>{value}</Body>}
    </View>
  );
}

/** A `Fact` whose value leads somewhere: to a record, or with an `icon` to a call or an email. */
export function LinkFact({label, value, icon = 'chevron-right', onPress}) {
  return value ? (
    <Fact label={label}>
      <Tap role="link" style={styles.link} onPress={onPress}>
        <Strong>{value}</Strong>
        <Icon name={icon} size={20} tone="muted" />
      </Tap>
    </Fact>
  ) : null;
}

export function FactCard({rows, children, ...props}) {
  return (
    <Card {...props}>
      {rows.map(row => (
        <Fact key={row.label} {...row} />
      ))}
      {children}
    </Card>
  );
}
