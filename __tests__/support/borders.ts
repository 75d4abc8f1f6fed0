import { screen, waitFor } from '@testing-library/react-native';
import { fill, tap } from './phone';

export const rowOf = (gate: string) =>
  screen.getByRole('button', { name: gate });

export function expectRow(gate: string, text: RegExp): Promise<void> {
  return waitFor(() => expect(rowOf(gate)).toHaveTextContent(text));
}

export const openGate = (gate: string) => tap(gate);

/** From a gate's detail. */
export async function sendReport(minutes: string, note = ''): Promise<void> {
  await tap('Report wait');
  await fill('Minutes waited', minutes);
  await fill('Note', note);
  await tap('Send report');
}
