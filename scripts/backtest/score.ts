import { sum } from 'd3-array';
import Papa from 'papaparse';
import { HORIZONS, type Trial } from './replay';

/** From here on a driver plans by the forecast, not by the live figure. */
const PLANNING_HOURS = 6;

interface Score {
  count: number;
  /** Mean absolute errors, in minutes. */
  forecastError: number;
  latestError: number;
  /** The share of actual waits that fell within the range. */
  coverage: number;
}

export function scoreOf(trials: Trial[]): Score {
  const mean = (value: (trial: Trial) => number) =>
    sum(trials, value) / trials.length;
  return {
    count: trials.length,
    forecastError: mean(({ actual, forecast }) =>
      Math.abs(forecast.minutes - actual.minutes),
    ),
    latestError: mean(({ actual, latest }) =>
      Math.abs(latest - actual.minutes),
    ),
    coverage: mean(({ actual: { minutes }, forecast: { low, high } }) =>
      Number(low <= minutes && minutes <= high),
    ),
  };
}

export function planningScore(trials: Trial[]): Score {
  return scoreOf(trials.filter(trial => trial.horizonHours >= PLANNING_HOURS));
}

function cellsOf({ count, forecastError, latestError, coverage }: Score) {
  const shown = (value: number, digits: number, unit = '') =>
    Number.isFinite(value) ? value.toFixed(digits) + unit : '-';
  return [
    String(count),
    shown(forecastError, 1, ' min'),
    shown(latestError, 1, ' min'),
    shown(forecastError / latestError, 2),
    shown(100 * coverage, 1, '%'),
  ];
}

export function scoreTable(trials: Trial[]): string {
  const rows = [
    ['Horizon', 'Forecasts', 'Mean error', 'Latest value', 'Ratio', 'In range'],
    ...HORIZONS.map(hours => [
      `${hours} h`,
      ...cellsOf(scoreOf(trials.filter(trial => trial.horizonHours === hours))),
    ]),
    ['6 to 72 h', ...cellsOf(planningScore(trials))],
  ];
  return rows
    .map(cells => cells.map(cell => cell.padStart(13)).join(''))
    .join('\n');
}

export function trialsCsv(trials: Trial[]): string {
  const rows = trials.map(({ actual, horizonHours, forecast }) => ({
    gate: actual.gate,
    direction: actual.direction,
    vehicle_class: actual.lane,
    observed_at: new Date(actual.at).toISOString().replace('.000Z', 'Z'),
    horizon_hours: horizonHours,
    forecast: forecast.minutes,
    low: forecast.low,
    high: forecast.high,
  }));
  return `${Papa.unparse(rows, { newline: '\n', escapeFormulae: true })}\n`;
}
