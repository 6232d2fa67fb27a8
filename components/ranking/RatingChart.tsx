import { useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';

import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import { themedStyles, fonts, useAccent, useColors } from '@/lib/theme';
import type { RatingPoint } from '@/types/ranking';

const HEIGHT = 132;
const SECTIONS = 4;
const AXIS_WIDTH = 36;
const INSET = 6;
const MARKED_POINTS_MAX = 12;

/** An axis of round numbers, with a little room above and below the line. */
function axisFor(ratings: number[]) {
  const [low, high] = [Math.min(...ratings) - 2, Math.max(...ratings) + 2];
  const bottom = Math.floor(low / 10) * 10;
  return { bottom, step: Math.ceil((high - bottom) / SECTIONS / 10) * 10 };
}

export function RatingChart({ points }: { points: RatingPoint[] }) {
  const styles = useStyles();
  const { t } = useText();
  const { date } = useClubTime();
  const colors = useColors();
  const { accent, accentText } = useAccent();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState(-1);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) {
    return (
      <Text variant="small" tone="muted">
        {t('matches.progress.noChart')}
      </Text>
    );
  }
  const { bottom, step } = axisFor(points.map((point) => point.rating));
  const plotWidth = width - AXIS_WIDTH;
  const spacing = (plotWidth - 2 * INSET) / (points.length - 1);
  const touched = points[touchedIndex];

  function followFinger({ nativeEvent }: GestureResponderEvent) {
    const nearest = Math.round((nativeEvent.locationX - INSET) / spacing);
    setTouchedIndex(Math.min(Math.max(nearest, 0), points.length - 1));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('matches.progress.chart', { from: first.rating, since: date(first.at), to: last.rating })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        {plotWidth > 0 && (
          <LineChart
            data={points.map(({ rating }) => ({ value: rating - bottom }))}
            width={plotWidth}
            height={HEIGHT}
            spacing={spacing}
            initialSpacing={INSET}
            endSpacing={0}
            disableScroll
            maxValue={step * SECTIONS}
            noOfSections={SECTIONS}
            yAxisLabelTexts={Array.from({ length: SECTIONS + 1 }, (_, line) => String(bottom + line * step))}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisTextStyle={styles.axis}
            yAxisThickness={0}
            xAxisColor={colors.border}
            xAxisLabelsHeight={0}
            rulesType="solid"
            rulesColor={colors.border}
            color={accentText}
            thickness={2.5}
            hideDataPoints={points.length > MARKED_POINTS_MAX}
            dataPointsColor={accentText}
            areaChart
            startFillColor={accent}
            endFillColor={accent}
            startOpacity={0.3}
            endOpacity={0}
          />
        )}
      </View>
      <View
        style={styles.touchArea}
        onStartShouldSetResponder={() => true}
        onResponderGrant={followFinger}
        onResponderMove={followFinger}
      >
        {touched && <View style={[styles.marker, { left: INSET + touchedIndex * spacing }]} />}
      </View>
      <Row spread style={styles.dates}>
        {touched ? (
          <Fill>
            <Text variant="caption" center tabular>{`${date(touched.at)} · ${touched.rating}`}</Text>
          </Fill>
        ) : (
          [first, last].map(({ at }, end) => (
            <Text key={end} variant="caption" tone="muted">
              {date(at)}
            </Text>
          ))
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  plot: { height: HEIGHT + 22, overflow: 'hidden', pointerEvents: 'none' },
  touchArea: {
    position: 'absolute',
    top: 0,
    left: AXIS_WIDTH,
    right: 0,
    height: HEIGHT + 12,
    userSelect: 'none',
  },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  axis: { color: colors.muted, fontFamily: fonts.regular, fontSize: 11 },
  dates: { paddingLeft: AXIS_WIDTH },
}));
