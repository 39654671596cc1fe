import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import type { ColorName } from '@/constants/colors';
import { FONT } from '@/constants/scales';
import { createStyles, useColors } from '@/shared/theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { useMeasuredWidth } from './useMeasuredWidth';

const PLOT_HEIGHT = 170;
const AXIS_WIDTH = 52;
const EDGE_SPACING = 12;
const MAX_BAR_WIDTH = 96;
const SECTION_COUNT = 4;

/** A maximum that gives every grid line a round number. */
function getAxisMaximum(values: number[]): number {
  const roughStep = Math.max(SECTION_COUNT, ...values) / SECTION_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  return Math.ceil(roughStep / magnitude) * magnitude * SECTION_COUNT;
}

function useAxisProps(values: number[]) {
  const colors = useColors();
  const textStyle = useStyles().axisText;
  return {
    height: PLOT_HEIGHT,
    maxValue: getAxisMaximum(values),
    noOfSections: SECTION_COUNT,
    yAxisLabelWidth: AXIS_WIDTH,
    yAxisThickness: 0,
    formatYLabel: (label: string) => String(Number(label)),
    xAxisColor: colors.divider,
    rulesColor: colors.divider,
    rulesType: 'solid',
    yAxisTextStyle: textStyle,
    xAxisLabelTextStyle: textStyle,
    endSpacing: 0,
    disableScroll: true,
  };
}

function ChartFrame({
  label,
  children,
}: {
  label: string;
  children: (plotWidth: number) => ReactNode;
}) {
  const [width, measureWidth] = useMeasuredWidth();
  return (
    <View role="img" aria-label={label} onLayout={measureWidth} style={useStyles().frame}>
      {width > 0 && children(width - AXIS_WIDTH)}
    </View>
  );
}

export interface TrendSeries {
  label: string;
  color: ColorName;
  values: number[];
}

interface TrendChartProps {
  label: string;
  series: TrendSeries[];
  /** The labels of the first and the last point. */
  range: [string, string];
}

export function TrendChart({ label, series, range }: TrendChartProps) {
  const colors = useColors();
  const styles = useStyles();
  const axisProps = useAxisProps(series.flatMap(({ values }) => values));
  const pointCount = Math.max(2, ...series.map(({ values }) => values.length));
  const dataSet = series.map(({ color, values }) => ({
    data: values.map((value) => ({ value })),
    color: colors[color],
    dataPointsColor: colors[color],
    hideDataPoints: pointCount > 40,
  }));
  return (
    <Column gap="sm">
      <ChartFrame label={label}>
        {(width) => (
          <LineChart
            {...axisProps}
            width={width}
            dataSet={dataSet}
            initialSpacing={EDGE_SPACING}
            spacing={(width - EDGE_SPACING * 2) / (pointCount - 1)}
            xAxisLabelsHeight={0}
          />
        )}
      </ChartFrame>
      <Row justify="space-between" style={styles.range}>
        {range.map((text, index) => (
          <AppText key={index} variant="caption">
            {text}
          </AppText>
        ))}
      </Row>
      <Row wrap gap="lg" justify="center">
        {series.map((entry) => (
          <Row key={entry.label}>
            <View style={[styles.swatch, { backgroundColor: colors[entry.color] }]} />
            <AppText variant="caption">{entry.label}</AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

export function RankingChart({
  label,
  bars,
}: {
  label: string;
  bars: { label: string; value: number }[];
}) {
  const colors = useColors();
  const axisProps = useAxisProps(bars.map((bar) => bar.value));
  return (
    <ChartFrame label={label}>
      {(width) => {
        const barWidth = Math.min(
          MAX_BAR_WIDTH,
          (width - EDGE_SPACING) / bars.length - EDGE_SPACING,
        );
        return (
          <BarChart
            {...axisProps}
            width={width}
            data={bars}
            barWidth={barWidth}
            spacing={EDGE_SPACING}
            initialSpacing={EDGE_SPACING}
            frontColor={colors.focus}
            barBorderTopLeftRadius={6}
            barBorderTopRightRadius={6}
            disablePress
          />
        );
      }}
    </ChartFrame>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { minHeight: PLOT_HEIGHT, overflow: 'hidden' },
  axisText: { color: colors.secondary, fontFamily: FONT.regular, fontSize: 12 },
  range: { paddingLeft: AXIS_WIDTH },
  swatch: { width: 16, height: 4, borderRadius: 2 },
}));
