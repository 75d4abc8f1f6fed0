import { act, screen } from '@testing-library/react-native';
import type { Route } from '@kervan/domain/routes/route';
import { startDrive } from '../../src/store/drive';
import { phone, tap } from './phone';

/** Starts a drive without the planner, and opens its screen. */
export async function navigate(route: Route): Promise<void> {
  await act(async () => startDrive(route));
  await tap(/^Naviga/);
}

export const spoken = () => phone.voice.spoken.map(({ text }) => text);

export async function expectBanner(name: string): Promise<void> {
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
}
