import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { Town } from '@kervan/domain/routes/route';
import { instantOf } from '@kervan/domain/time/localTime';
import { newDraft } from '@kervan/domain/trips/draft';
import { newWay } from '@kervan/domain/trips/plan';
import { toSavedPlan, type SavedPlan } from '@kervan/domain/trips/savedPlan';
import { DEFAULT_VEHICLE } from '@kervan/domain/vehicle';
import type { Login } from '../../dev/samples/logins';
import { tap } from './phone';
import { db, stored } from './project';
import { pickPlace } from './routes';

export const YEAR = new Date().getFullYear() + 1;
const KOELN: Town = { label: 'Köln', country: 'DE', lat: 50.94, lng: 6.96 };
const KAYSERI: Town = {
  label: 'Kayseri',
  country: 'TR',
  lat: 38.73,
  lng: 35.49,
};

/** One way, on 17 July of next year. */
export const summerPlan = toSavedPlan(
  {
    ...newDraft(DEFAULT_VEHICLE, Date.now()),
    origin: KOELN,
    destination: KAYSERI,
    out: newWay(
      instantOf('DE', { year: YEAR, month: 7, day: 17, hour: 4, minute: 0 }),
    ),
  },
  null,
  Date.now(),
);

/** Gives the driver a plan, as if from another phone. */
export async function addPlan(
  { id }: Login,
  changes: Partial<SavedPlan> = {},
): Promise<void> {
  await db.doc(`users/${id}/lists/plans`).set({ ids: ['summer'] });
  await db.doc(`users/${id}/plans/summer`).set({ ...summerPlan, ...changes });
}

export const plansOf = ({ id }: Login) => stored(`users/${id}/plans`);

export function expectPlans(driver: Login, ...plans: object[]): Promise<void> {
  return waitFor(async () =>
    expect(await plansOf(driver)).toMatchObject(plans),
  );
}

/** The pinned total in euros, once there is one. */
export async function shownTotal(): Promise<number> {
  const headline = await screen.findByText(/^about €/);
  return Number(String(headline.props.children).replace(/\D/g, ''));
}

export async function openPlan(): Promise<void> {
  await tap('Trip');
  await tap(/Köln → Kayseri/);
  await screen.findByLabelText('Share the plan');
}

export async function pickTown(
  control: string | RegExp,
  town: string,
): Promise<void> {
  await tap(control);
  await pickPlace(town);
}

/** From the Trip tab. */
export async function startPlan(): Promise<void> {
  await tap('New plan');
  await pickTown(/^From: /, 'Köln');
  await pickTown(/^To: /, 'Kayseri');
  await shownTotal();
}

export async function addStop(town: string): Promise<void> {
  await pickTown('Add an overnight stop', town);
  await screen.findByLabelText('Share the plan');
}

/** Types a day of next year, such as 17/07, into the field's calendar. */
export async function pickDay(
  field: RegExp,
  dayAndMonth: string,
): Promise<void> {
  await tap(field);
  await tap('Type in date');
  await userEvent.paste(
    screen.getByDisplayValue(/\d\d\/\d\d\//),
    `${dayAndMonth}/${YEAR}`,
  );
  await tap('Done');
}
