import type { Answer } from '@kervan/domain/assistant/answer';
import type { GateWait } from '@kervan/domain/assistant/gateFacts';
import {
  directionAt,
  gatesNear,
  gatesOfCountries,
} from '@kervan/domain/assistant/gates';
import type { AskedGates, QuestionOn } from '@kervan/domain/assistant/question';
import { instantFor } from '@kervan/domain/assistant/when';
import { obstacleAt } from '@kervan/domain/gates/access';
import type { Gate } from '@kervan/domain/gates/gate';
import { laneOf } from '@kervan/domain/vehicle';
import { currentEstimate } from '@kervan/domain/waits/gateEstimates';
import { leastBusy } from '@kervan/domain/waits/leastBusy';
import { askBack, positionOf, type Inquiry } from './inquiry';
import { readGates, readWaits } from './stored';

/** A town further than this from a gate does not stand for its border. */
const BORDER_TOWN_KM = 50;

function gatesMeant(asked: AskedGates, all: Gate[], inquiry: Inquiry): Gate[] {
  if ('ids' in asked) {
    return all.filter(({ id }) => asked.ids.includes(id));
  }
  if ('countries' in asked) {
    return gatesOfCountries(all, asked.countries);
  }
  return asked.near === 'me'
    ? gatesNear(all, [positionOf(inquiry)], Infinity)
    : gatesNear(all, asked.near, BORDER_TOWN_KM);
}

function areAlternatives(one: GateWait, other: GateWait): boolean {
  return (
    one.gate.countryB === other.gate.countryB &&
    one.direction === other.direction &&
    (one.gate.countryA === other.gate.countryA || one.gate.countryB === 'TR')
  );
}

export async function answerWaits(
  { gates: asked, heading, when }: QuestionOn<'waits'>,
  inquiry: Inquiry,
): Promise<Answer> {
  const { db, vehicle, passportsQualify, now } = inquiry;
  const lane = laneOf(vehicle.vehicleClass);
  const gates = gatesMeant(asked, await readGates(db), inquiry);
  const ids = gates.map(({ id }) => id);
  const { estimates, waitAt } = await readWaits(ids, inquiry);

  const waits = gates.map((gate): GateWait => {
    const direction = directionAt(gate, heading ?? inquiry.direction);
    const at = instantFor(when, gate.countryA, now);
    const live = currentEstimate(estimates[gate.id], { direction, lane }, now);
    // As on Borders, a passport limit is mentioned but does not hide the wait.
    const anyPassport = { ...vehicle, passportsQualify: true };
    return {
      gate,
      direction,
      at,
      estimate: at === null ? live : null,
      wait: waitAt(gate, direction, at ?? now),
      obstacle: obstacleAt(gate, anyPassport, at ?? now),
    };
  });

  const [first] = waits;
  if (!first) {
    return askBack('gate', inquiry);
  }
  const traveller = {
    ...vehicle,
    passportsQualify,
    direction: first.direction,
  };
  const comparable =
    first.at === null && waits.every(wait => areAlternatives(first, wait));
  return {
    kind: 'waits',
    lane,
    waits,
    leastBusy: comparable ? leastBusy(gates, estimates, traveller, now) : null,
  };
}
