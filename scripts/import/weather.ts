import { Command } from 'commander';
import { extent } from 'd3-array';
import { endOf, type Forecast } from '@kervan/domain/weather/forecast';
import { saveForecast } from '../../backend/weather/forecasts';
import { connect } from '../project';
import { ImportError } from './table';
import { readForecast } from './weatherFile';

const minuteOf = (at: number) => `${new Date(at).toISOString().slice(0, 16)}Z`;

function summary(forecast: Forecast): string {
  const { lat, lng, issuedAt, steps } = forecast;
  const [low, high] = extent(steps, step => step.tempC);
  const until = minuteOf(endOf(forecast));
  return `${lat}, ${lng}  issued ${minuteOf(issuedAt)}  ${steps.length} steps until ${until}  ${low} to ${high} °C`;
}

async function readAll(files: string[], now: number): Promise<Forecast[]> {
  const forecasts = [];
  for (const file of files) {
    const forecast = await readForecast(file, now).catch((error: unknown) => {
      throw error instanceof ImportError
        ? new Error(
            `Nothing was imported, because of ${file}:\n${error.message}`,
          )
        : error;
    });
    forecasts.push(forecast);
  }
  return forecasts;
}

async function importFiles(files: string[], { dryRun }: { dryRun?: boolean }) {
  const now = Date.now();
  const forecasts = await readAll(files, now);
  console.log(forecasts.map(summary).join('\n'));
  if (dryRun) {
    console.log('Dry run: nothing was saved.');
    return;
  }
  const db = connect();
  const current = forecasts.filter(forecast => endOf(forecast) > now);
  let saved = 0;
  for (const forecast of current) {
    saved += Number(await saveForecast(db, forecast));
  }
  console.log(
    `Saved: ${saved}. Already over: ${forecasts.length - current.length}. ` +
      `Left out, as a newer one is known: ${current.length - saved}.`,
  );
}

export const weatherCommand = new Command('weather')
  .description("Import forecasts in MET Norway's format, one file a place.")
  .argument('<files...>')
  .option('--dry-run', 'print what was read, and save nothing')
  .action(importFiles);
