import { weatherCall } from '@kervan/domain/weather/calls';
import type { Passing } from '@kervan/domain/weather/weather';
import type { Backend } from '../../../shared/services/backend';
import { callFunction } from '../../../shared/services/callFunction';

/** The names of a driver's places stay on the phone. */
export function fetchWeather(backend: Backend, passings: Passing[]) {
  return callFunction(backend, weatherCall, {
    passings: passings.map(({ lat, lng, at }) => ({ lat, lng, at })),
  });
}
