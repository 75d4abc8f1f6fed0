// What to tell the driver, and where. On the default network that is only the
// road, the next town and the next border.
import { bisector } from 'd3-array';
import type { Mark, RouteOutline, Step } from '@kervan/domain/routes/route';
import { actionOf, type Action } from './manoeuvres';
import type { MarkedPiece } from './marks';

/** A town this close has been reached, and the next one is named. */
const IN_TOWN_KM = 5;
/** The approach to a gate is shorter, and gets no step of its own. */
const SHORTEST_STEP_KM = 3;

export type RoutePiece = MarkedPiece & {
  /** What lies at its start, where a leg begins. */
  follows: 'stop' | { gateId: string } | null;
};

type Border = NonNullable<Step['border']>;
const byKm = bisector((mark: Pick<Mark, 'atKm'>) => mark.atKm);

function bordersOf(pieces: RoutePiece[]): Map<RoutePiece, Border> {
  const firstAbroad = pieces.filter(
    ({ country }, index) => index > 0 && country !== pieces[index - 1]?.country,
  );
  return new Map(
    firstAbroad.map(piece => {
      const gateId =
        piece.follows === 'stop' ? null : (piece.follows?.gateId ?? null);
      return [piece, { into: piece.country, gateId, atKm: piece.atKm }];
    }),
  );
}

/** A step's `pointIndex` counts the points of the unthinned line. */
export function stepsOf(pieces: RoutePiece[], outline: RouteOutline): Step[] {
  const borderAt = bordersOf(pieces);
  const borders = [...borderAt.values()];
  const townAfter = ({ atKm }: Mark) =>
    (
      outline.towns[byKm.right(outline.towns, atKm + IN_TOWN_KM)] ??
      outline.destination
    ).label;

  function actionAt(
    piece: RoutePiece,
    previous: Step | undefined,
  ): Action | null {
    if (!previous) {
      return { kind: 'depart' };
    }
    if (piece.follows === 'stop') {
      return { kind: 'stop' };
    }
    if (borderAt.has(piece)) {
      return { kind: 'border' };
    }
    if (outline.precision === 'street') {
      return piece.manoeuvre && actionOf(piece.manoeuvre);
    }
    const changed =
      piece.road !== previous.road || townAfter(piece) !== previous.towards;
    return changed && piece.km > SHORTEST_STEP_KM ? { kind: 'follow' } : null;
  }

  const steps: Step[] = [];
  pieces.forEach((piece, pointIndex) => {
    const action = actionAt(piece, steps.at(-1));
    if (!action) {
      return;
    }
    // A leg begins with the few metres from its place or gate to the road.
    const startsLeg = pointIndex === 0 || piece.follows !== null;
    const onRoad =
      startsLeg && !piece.estimated ? pieces[pointIndex + 1] : piece;
    steps.push({
      kind: action.kind,
      modifier: action.modifier ?? null,
      exit: action.exit ?? null,
      road: onRoad?.road ?? null,
      towards: piece.manoeuvre ? (action.towards ?? null) : townAfter(piece),
      border:
        borderAt.get(piece) ?? borders[byKm.right(borders, piece.atKm)] ?? null,
      atKm: piece.atKm,
      atMin: piece.atMin,
      pointIndex,
    });
  });
  return [...steps, arrivalOf(outline, pieces.length)];
}

function arrivalOf(
  { distanceKm, durationMin }: RouteOutline,
  pointIndex: number,
): Step {
  return {
    kind: 'arrive',
    modifier: null,
    exit: null,
    road: null,
    towards: null,
    border: null,
    atKm: distanceKm,
    atMin: durationMin,
    pointIndex,
  };
}
