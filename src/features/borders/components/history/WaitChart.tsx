import { max, pairs } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';
import type { Country } from '@kervan/domain/countries';
import { HOUR } from '@kervan/domain/time/units';
import { startOfHour, type PastHour } from '@kervan/domain/waits/history';
import type { HourAhead } from '@kervan/domain/waits/hoursAhead';
import { fontFamily, useAppTheme } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { toneOfWait } from '../../utils/waitWords';

const WIDTH = 310;
const HEIGHT = 170;
const PLOT = { left: 42, right: WIDTH - 2, top: 8, bottom: HEIGHT - 20 };
const GRID_STEPS_IN_MINUTES = [30, 60, 120, 240, 480, 1440];
const LABELLED_HOURS = [-20, -10, 10, 20];

/** Round figures from zero to just above the highest wait. */
function gridFor(highest: number): number[] {
  const step =
    GRID_STEPS_IN_MINUTES.find(
      minutes => highest <= minutes * (minutes < 60 ? 2 : 4),
    ) ?? highest / 4;
  return Array.from(
    { length: Math.ceil(Math.max(highest, 1) / step) + 1 },
    (_, index) => index * step,
  );
}

type Span = [from: number, to: number];

function scale([least, most]: Span, [start, end]: Span) {
  return (value: number) =>
    start + ((value - least) / (most - least)) * (end - start);
}

interface Props {
  past: PastHour[];
  ahead: HourAhead[];
  /** Whose clock the hours follow. */
  country: Country;
  now: number;
}

/** Observed hours as bars, running on into the forecast as a band. The text under it says the same. */
export function WaitChart({ past, ahead, country, now }: Props) {
  const { t, format } = useWords();
  const { colors, tones } = useAppTheme();
  const thisHour = startOfHour(now);
  const grid = gridFor(
    max([
      ...past.map(hour => hour.minutes ?? 0),
      ...ahead.map(hour => hour.wait?.high ?? 0),
    ]) ?? 0,
  );

  const x = scale(
    [thisHour - 24.5 * HOUR, thisHour + 24 * HOUR],
    [PLOT.left, PLOT.right],
  );
  const y = scale([0, Math.max(...grid)], [PLOT.bottom, PLOT.top]);
  const barWidth = 0.75 * (x(HOUR) - x(0));
  const point = (at: number, minutes: number) => `${x(at)},${y(minutes)}`;
  // From each open hour to the next, so that closed hours stay gaps.
  const steps = pairs(ahead).flatMap(([a, b]) =>
    a.wait && b.wait
      ? { from: { ...a.wait, at: a.at }, to: { ...b.wait, at: b.at } }
      : [],
  );
  const band = steps.map(
    ({ from, to }) =>
      `M${point(from.at, from.low)} L${point(from.at, from.high)} L${point(to.at, to.high)} L${point(to.at, to.low)} Z`,
  );
  const middle = steps.map(
    ({ from, to }) =>
      `M${point(from.at, from.minutes)} L${point(to.at, to.minutes)}`,
  );
  const label = {
    fill: colors.onSurfaceVariant,
    fontFamily: fontFamily.regular,
    fontSize: 11,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('borders.chart.name')}
      style={styles.chart}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {grid.map(minutes => (
          <G key={minutes}>
            <Line
              x1={PLOT.left}
              x2={PLOT.right}
              y1={y(minutes)}
              y2={y(minutes)}
              stroke={colors.outlineVariant}
            />
            <Text
              {...label}
              x={PLOT.left - 5}
              y={y(minutes) + 4}
              textAnchor="end"
            >
              {minutes === 0 ? '0' : format.duration(minutes)}
            </Text>
          </G>
        ))}
        {past.map(
          ({ at, minutes }) =>
            minutes !== null && (
              // It dips below the axis, so that no wait looks different from no data.
              <Rect
                key={at}
                x={x(at) - barWidth / 2}
                y={y(minutes)}
                width={barWidth}
                height={y(0) - y(minutes) + 2}
                rx={1}
                fill={tones[toneOfWait(minutes)].ink}
              />
            ),
        )}
        <Path d={band.join(' ')} fill={colors.primary} opacity={0.22} />
        <Path
          d={middle.join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Line
          x1={x(thisHour + HOUR / 2)}
          x2={x(thisHour + HOUR / 2)}
          y1={PLOT.top}
          y2={PLOT.bottom + 4}
          stroke={colors.onSurface}
          strokeDasharray="2 3"
        />
        <Text
          {...label}
          fill={colors.onSurface}
          x={x(thisHour + HOUR / 2)}
          y={HEIGHT - 3}
          textAnchor="middle"
        >
          {t('borders.chart.now')}
        </Text>
        {LABELLED_HOURS.map(hours => thisHour + hours * HOUR).map(at => (
          <Text
            key={at}
            {...label}
            x={x(at)}
            y={HEIGHT - 3}
            textAnchor="middle"
          >
            {format.time(at, country)}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { aspectRatio: WIDTH / HEIGHT } });
