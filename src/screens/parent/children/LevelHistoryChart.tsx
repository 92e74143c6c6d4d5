import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/dates';
import {
  createStepPath,
  DATE_LABEL_WIDTH,
  getRowY,
  layOutPoints,
  listChartRows,
  ROW_HEIGHT,
} from '../../../domain/levelChart';
import type { Schema } from '../../../services/api/types';
import { colors, tones, type Tone } from '../../../theme/tokens';

const DATE_AXIS_HEIGHT = 20;

interface ChartProps {
  /** Oldest first. */
  history: Schema<'LevelChange'>[];
  tone: Tone;
}

function Plot({ history, tone, width }: ChartProps & { width: number }) {
  const gradientId = useId();
  const rows = listChartRows(history);
  const height = rows.length * ROW_HEIGHT;
  const points = layOutPoints(history, width);
  const stepPath = createStepPath(points, width);
  const [color] = tones[tone].gradient;

  return (
    <>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.25} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {rows.map(({ rank }, index) => (
          <Line
            key={rank}
            x1={0}
            x2={width}
            y1={getRowY(index)}
            y2={getRowY(index)}
            stroke={colors.subtle}
          />
        ))}
        <Path d={`${stepPath} V${height} H${points[0]?.x} Z`} fill={`url(#${gradientId})`} />
        <Path d={stepPath} fill="none" stroke={color} strokeWidth={3} strokeLinejoin="round" />
        {points.map(({ id, x, y }, index) => (
          <Circle
            key={id}
            testID="level-point"
            cx={x}
            cy={y}
            r={6}
            stroke={color}
            strokeWidth={3}
            fill={index === points.length - 1 ? colors.accent : colors.white}
          />
        ))}
      </Svg>
      {points.map(({ id, x, dateLabel }) => (
        <Text
          key={id}
          variant="pill"
          weight="medium"
          color="secondary"
          allowFontScaling={false}
          className="absolute bottom-0 text-center"
          style={{ left: x - DATE_LABEL_WIDTH / 2, width: DATE_LABEL_WIDTH }}
        >
          {dateLabel}
        </Text>
      ))}
    </>
  );
}

function Chart({ history, tone }: ChartProps) {
  const [plotWidth, setPlotWidth] = useState(0);
  const description = history
    .map(({ levelName, date }) => `${levelName} from ${formatDate(date, 'withYear')}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={`Level history: ${description}`} className="flex-row">
      <View className="max-w-24" style={{ paddingBottom: DATE_AXIS_HEIGHT }}>
        {listChartRows(history).map(({ rank, levelName }) => (
          <View key={rank} className="justify-center pr-1" style={{ height: ROW_HEIGHT }}>
            <Text
              variant="pill"
              weight="medium"
              color="secondary"
              numberOfLines={2}
              allowFontScaling={false}
            >
              {levelName}
            </Text>
          </View>
        ))}
      </View>
      <View
        testID="level-plot"
        className="flex-1"
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
      >
        {plotWidth > 0 && <Plot history={history} tone={tone} width={plotWidth} />}
      </View>
    </View>
  );
}

export function LevelHistoryChart({
  firstName,
  history,
  tone,
}: ChartProps & { firstName: string }) {
  return (
    <Card className="gap-1.5 p-3.5">
      <Text role="heading" variant="rowTitle">
        Level history
      </Text>
      {history.length === 0 ? (
        <Text color="secondary">
          The chart starts when the coach chooses {firstName}&apos;s first level.
        </Text>
      ) : (
        <Chart history={history} tone={tone} />
      )}
      {history.length === 1 && <Text variant="caption">Each new level adds a step.</Text>}
    </Card>
  );
}
