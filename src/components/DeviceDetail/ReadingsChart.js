import Card from 'common/Card/Card';
import {Spread} from 'common/Layout/Layout';
import {Small, Strong} from 'common/Text/Text';
import {
  formatDay,
  formatDecimal,
  formatPressure,
  formatReading,
  listTrends,
  terms,
} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import last from 'lodash/last';
import {useRef} from 'react';
import {ScrollView, View} from 'react-native';
import Svg, {Circle, G, Line, Rect} from 'react-native-svg';
import {readHistory} from 'services/storage/history';
import {useTextScale} from 'theme/textScale';
import styles, {marks, PLOT} from './styles';

const words = strings.report.chart;

const describePoint = ({testDate, verdict, recorded: {reading, limit, unit}}) =>
  words.point(
    formatDay(testDate),
    formatReading(reading, unit) || terms.seals.false,
    formatPressure(limit, unit),
    terms.results[verdict],
  );

/** A column for each test, so that a failure and its retest of one day stay apart. */
function Plot({points}) {
  const heights = points.flatMap(it => [it.value ?? it.limit, it.limit]);
  const [bottom, top] = [Math.min(...heights) * 0.75, Math.max(1, ...heights)];
  const x = column => `${(100 * column) / points.length}%`;
  const y = value => PLOT.margin + (PLOT.span * (top - value)) / (top - bottom);
  const read = points
    .map((it, at) => ({...it, cx: x(at + 0.5), cy: y(it.value)}))
    .filter(it => it.value !== null);
  return (
    <Svg width="100%" height={PLOT.height}>
      {points.map(({id, limit}, at) => (
        <G key={id} transform={`translate(0 ${y(limit)})`}>
          <Rect x={x(at)} width={x(1)} height={PLOT.height} {...marks.below} />
          <Line x1={x(at)} x2={x(at + 1)} {...marks.limit} />
        </G>
      ))}
      {read.slice(1).map(({id, cx, cy}, at) => (
        <Line
          key={id}
          x1={read[at].cx}
          y1={read[at].cy}
          x2={cx}
          y2={cy}
          {...marks.line}
        />
      ))}
      {read.map(({id, cx, cy, verdict}) => (
        <Circle key={id} cx={cx} cy={cy} {...marks[verdict]} />
      ))}
    </Svg>
  );
}

function Trend({field, unit, points}) {
  const scroller = useRef(null);
  const minWidth = points.length * PLOT.column * useTextScale();
  const name = terms.fields[field];
  return (
    <View
      accessible
      role="img"
      aria-label={[name, ...points.map(describePoint)].join('. ')}>
      <Spread>
        <Strong>{name}</Strong>
        <Small>
          {strings.test.minimum(formatPressure(last(points).limit, unit))}
        </Small>
      </Spread>
      <ScrollView
        horizontal
        ref={scroller}
        contentContainerStyle={[styles.plot, {minWidth}]}
        onContentSizeChange={() =>
          scroller.current?.scrollToEnd({animated: false})
        }>
        <Plot points={points} />
        <View style={styles.columns}>
          {points.map(({id, value, verdict, testDate, recorded}) => (
            <View key={id} style={styles.column}>
              <Small tone="ink">
                {value === null
                  ? '–'
                  : words.value(formatDecimal(value), recorded.unit !== unit)}
              </Small>
              <Small>{testDate.slice(0, 4)}</Small>
              {verdict === 'fail' && (
                <Small tone="fail">{terms.results.fail}</Small>
              )}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

/** Each valve's readings over the years, against the limit of the day. */
export default function ReadingsChart({device}) {
  const {data: history} = useRead(readHistory, device.id);
  const trends = history ? listTrends(history, device.type) : [];
  return trends.length > 0 ? (
    <Card title={words.title}>
      {trends.map(trend => (
        <Trend key={trend.field} {...trend} />
      ))}
    </Card>
  ) : null;
}
