import { screen, userEvent, within } from '@testing-library/react-native';
import { MapStandIn } from '../../dev/standIns/map/MapStandIn';
import type { RouteMapProps } from '../../src/shared/types/map';
import { fill, tap } from './phone';

/** With the search open, takes its first result. */
export async function pickPlace(place: string): Promise<void> {
  await fill('Town or gate', place);
  const search = within(screen.getAllByTestId('modal-surface').at(-1)!);
  const [first] = await search.findAllByText(place);
  await userEvent.press(first);
}

/** Fills the place field with that label. */
export async function choosePlace(label: string, place: string): Promise<void> {
  await tap(new RegExp(`^${label}: `));
  await pickPlace(place);
}

/** On the Map tab. */
export async function planRoute(from: string, to: string): Promise<void> {
  await choosePlace('From', from);
  await choosePlace('To', to);
}

/** What the map has been told to draw. */
export function drawn(): Pick<RouteMapProps, 'segments' | 'markers'> {
  const { segments, markers } = screen.UNSAFE_getByType(MapStandIn).props;
  return { segments, markers };
}

export function markersOnMap(kind: string): string[] {
  return drawn()
    .markers.filter(marker => marker.kind === kind)
    .map(({ label }) => label);
}
