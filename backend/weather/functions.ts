import { getFirestore } from 'firebase-admin/firestore';
import { weatherCall } from '@kervan/domain/weather/calls';
import { callable } from '../calls/callable';
import { weatherAt } from './weatherAt';

export function weatherFunctions() {
  return {
    weather: callable(weatherCall, ({ passings }) =>
      weatherAt(getFirestore(), passings, Date.now()),
    ),
  };
}
