import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polygon, Polyline, Svg, Text as SvgText } from 'react-native-svg';
import { Card, Pill, Row, Text } from '@/components/ui';
import { colors, fonts } from '@/constants/theme';
import type { Day } from '@/domain/calendar';
import type { EstimatePoint, TestRecord } from '@/domain/state';
import { useText } from '@/locales/useText';

const BOX = { width: 320, height: 180 };
const PLOT = { left: 34, right: 312, top: 10, bottom: 156 };
const FEWEST_DAYS = 6;
const AXIS_TEXT = { fontSize: 11, fontFamily: fonts.regular, fill: colors.muted };

const scale = (from: number, to: number, start: number, end: number) => (value: number) =>
  start + ((value - from) / (to - from)) * (end - start);

interface Props {
  estimates: EstimatePoint[];
  tests: TestRecord[];
  target: number;
}

export function ScoreChart({ estimates, tests, target }: Props) {
  const { t, date } = useText();
  const days: Day[] = [...estimates.map(([day]) => day), ...tests.map(({ day }) => day)];
  if (days.length === 0) {
    return (
      <Card>
        <Text color="muted">{t('progress.noChart')}</Text>
      </Card>
    );
  }

  const scores = [
    target,
    ...estimates.flatMap(([, ...values]) => values),
    ...tests.map(({ total }) => total),
  ];
  const floor = Math.floor((Math.min(...scores) - 1) / 100) * 100;
  const ceiling = Math.ceil((Math.max(...scores) + 1) / 100) * 100;
  const firstDay = Math.min(...days);
  const lastDay = Math.max(...days, firstDay + FEWEST_DAYS);
  const x = scale(firstDay, lastDay, PLOT.left + 8, PLOT.right - 8);
  const y = scale(floor, ceiling, PLOT.bottom, PLOT.top);
  const trace = (field: 1 | 2 | 3) => estimates.map((point) => `${x(point[0])},${y(point[field])}`);
  const level = (score: number) => ({ x1: PLOT.left, x2: PLOT.right, y1: y(score), y2: y(score) });
  const latest = estimates.at(-1);
  const summary = t('progress.chartSummary', {
    target,
    scores: tests.map(({ total }) => total).join(', ') || '–',
  });

  return (
    <Card>
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        <Svg viewBox={`0 0 ${BOX.width} ${BOX.height}`} width="100%" height="100%">
          {[floor, (floor + ceiling) / 2, ceiling].map((score) => [
            <Line key="rule" {...level(score)} stroke={colors.border} />,
            <SvgText key="score" {...AXIS_TEXT} x={PLOT.left - 6} y={y(score) + 4} textAnchor="end">
              {score}
            </SvgText>,
          ])}
          <SvgText {...AXIS_TEXT} x={PLOT.left} y={BOX.height - 6}>
            {date(firstDay)}
          </SvgText>
          <SvgText {...AXIS_TEXT} x={PLOT.right} y={BOX.height - 6} textAnchor="end">
            {date(lastDay)}
          </SvgText>
          {latest && (
            <>
              <Polygon
                points={[...trace(2), ...trace(3).reverse()].join(' ')}
                fill={colors.track}
                stroke={colors.track}
                strokeWidth={4}
                strokeLinejoin="round"
              />
              <Polyline
                points={trace(1).join(' ')}
                fill="none"
                stroke={colors.brand}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
              <Circle cx={x(latest[0])} cy={y(latest[1])} r={4} fill={colors.brand} />
            </>
          )}
          <Line
            {...level(target)}
            stroke={colors.waiting}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
          {tests.map(({ attemptId, day, total }) => (
            <Circle
              key={attemptId}
              cx={x(day)}
              cy={y(total)}
              r={4}
              fill={colors.card}
              stroke={colors.right}
              strokeWidth={2.5}
            />
          ))}
        </Svg>
      </View>
      <Row wrap>
        <Pill icon="analytics" label={t('progress.legendEstimate')} />
        <Pill tone="right" icon="ellipse-outline" label={t('progress.legendTests')} />
        <Pill
          tone="waiting"
          icon="ellipsis-horizontal"
          label={t('roadmap.target', { score: target })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { aspectRatio: BOX.width / BOX.height } });
