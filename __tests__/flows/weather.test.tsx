import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import axios from 'axios';
import { DAY, HOUR, MINUTE } from '@kervan/domain/time/units';
import { saveForecast } from '../../backend/weather/forecasts';
import { steadyForecast } from '../../dev/testing/weather';
import { WeatherChips } from '../../src/features/weather/components/WeatherChips';
import { showPart } from '../support/part';
import { db } from '../support/project';

const NIS = { label: 'Niš', lat: 43.32, lng: 21.9 };
const EDIRNE = { label: 'Edirne', lat: 41.68, lng: 26.56 };
const TOMORROW = Date.now() + DAY;
const A_JULY_AFTERNOON = Date.UTC(new Date().getUTCFullYear() + 1, 6, 17, 12);

const serverCalls = jest.spyOn(axios, 'post');

const chipsAt = (at: number, places = [NIS, EDIRNE]) => (
  <WeatherChips points={places.map(place => ({ ...place, at }))} />
);
const snowInNis = () =>
  screen.findByLabelText(/^Niš.*: -3\s°C, Snow, Risk of snow$/);

beforeEach(async () => {
  serverCalls.mockClear();
  onlineManager.setOnline(true);
  await saveForecast(
    db,
    steadyForecast(NIS, Date.now() - 2 * HOUR, {
      tempC: -3,
      condition: 'snow',
    }),
  );
});

test('a forecast is shown with its credit, and a place without one says what is typical', async () => {
  showPart(chipsAt(TOMORROW));

  expect(await snowInNis()).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Edirne.*typical for/)).toBeOnTheScreen();
  expect(screen.getByText(/MET Norway.*2 h ago/)).toBeOnTheScreen();
  expect(
    screen.getByText(/weather and prices are estimates/),
  ).toBeOnTheScreen();
});

test('a date beyond any forecast needs no server', async () => {
  showPart(chipsAt(A_JULY_AFTERNOON));

  expect(
    await screen.findByLabelText(/^Edirne.*: 33\s°C, typical for July, Heat$/),
  ).toBeOnTheScreen();
  expect(serverCalls).not.toHaveBeenCalled();
});

test.each([
  ['a shift of 40 minutes does not ask', chipsAt(TOMORROW + 40 * MINUTE), 1],
  ['leaving a place behind does not ask', chipsAt(TOMORROW, [NIS]), 1],
  ['a shift of a day asks', chipsAt(TOMORROW + DAY), 2],
])('%s the server again', async (_what, changed, calls) => {
  showPart(chipsAt(TOMORROW));
  await snowInNis();

  await screen.rerenderAsync(changed);

  expect(await snowInNis()).toBeOnTheScreen();
  expect(serverCalls).toHaveBeenCalledTimes(calls);
});

test('offline the weather is typical, until the connection returns', async () => {
  onlineManager.setOnline(false);
  showPart(chipsAt(TOMORROW));
  await screen.findByText('Offline, so this is the typical weather.');
  expect(screen.getByLabelText(/^Niš.*typical for/)).toBeOnTheScreen();

  await act(async () => onlineManager.setOnline(true));

  expect(await snowInNis()).toBeOnTheScreen();
});
