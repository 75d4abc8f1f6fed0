// Finds the toll sections that a leg uses from where its tolled pieces lie, so
// the same matching serves the default network and real roads.
import { least, pairs } from 'd3-array';
import { kmBetween, type Point } from '@kervan/domain/geo';
import { project, type Segment } from '@kervan/domain/geometry';
import type { Crossing, Mark, TollUse } from '@kervan/domain/routes/route';
import {
  tollSectionIdSchema,
  type TollSectionId,
} from '@kervan/domain/routes/tollSections';
import { cutUp, roundedMark, type MarkedPiece } from './marks';
import { TOLL_PLACES } from './tollPlaces';

/** Pieces are matched in lengths of at most this. */
const SAMPLE_KM = 4;
/** Less than this on a section is a junction with it; less than this short of it is all of it. */
const SLACK_KM = 10;

interface Section {
  id: TollSectionId;
  kind: 'run' | 'passage';
  reachKm: number;
  km: number;
  segments: (Segment & { atKm: number; km: number })[];
}

function sectionOf(id: TollSectionId): Section | [] {
  const place = TOLL_PLACES[id];
  if (place.kind === 'gate') {
    return [];
  }
  let km = 0;
  const course = place.course.map(([lat, lng]) => ({ lat, lng }));
  const segments = pairs(course, (from, to) => {
    const segment = { from, to, atKm: km, km: kmBetween(from, to) };
    km += segment.km;
    return segment;
  });
  return { id, kind: place.kind, reachKm: place.reachKm, km, segments };
}

const SECTIONS = tollSectionIdSchema.options.flatMap(sectionOf);

function locate(point: Point, { segments }: Section) {
  let nearest = { alongKm: 0, awayKm: Infinity };
  for (const segment of segments) {
    const { fraction, awayKm } = project(point, segment);
    if (awayKm < nearest.awayKm) {
      nearest = { alongKm: segment.atKm + fraction * segment.km, awayKm };
    }
  }
  return nearest;
}

/** How far a sample drives along each section: negative against its course. */
function drivenOn(sections: Section[], sample: Segment): [Section, number][] {
  const near = sections
    .map(section => ({
      section,
      from: locate(sample.from, section),
      to: locate(sample.to, section),
    }))
    .filter(
      ({ section, from, to }) =>
        Math.min(from.awayKm, to.awayKm) <= section.reachKm,
    );
  const nearestRun = least(
    near.filter(({ section }) => section.kind === 'run'),
    ({ from, to }) => from.awayKm + to.awayKm,
  );
  return near.map(({ section, from, to }) => {
    if (section.kind === 'run') {
      return [
        section,
        section === nearestRun?.section ? to.alongKm - from.alongKm : 0,
      ];
    }
    const pastMiddle = (alongKm: number) => Number(alongKm > section.km / 2);
    return [
      section,
      (pastMiddle(to.alongKm) - pastMiddle(from.alongKm)) * section.km,
    ];
  });
}

function tollUse(section: Section, km: number, entry: Mark): TollUse | [] {
  const drivenKm = Math.abs(km);
  const whole = drivenKm > Math.max(0, section.km - SLACK_KM);
  if (!whole && drivenKm < SLACK_KM) {
    return [];
  }
  return {
    sectionId: section.id,
    share: whole ? 1 : Number((drivenKm / section.km).toFixed(2)),
    direction: km > 0 ? 'toTR' : 'fromTR',
    ...roundedMark(entry),
  };
}

export interface TollMatch {
  tolls: TollUse[];
  /** The kilometres of each tolled piece that lie on no section. */
  unmatchedKm: Map<MarkedPiece, number>;
}

export function matchTolls(pieces: MarkedPiece[]): TollMatch {
  const driven = new Map<Section, { km: number; entry: Mark }>();
  const unmatchedKm = new Map<MarkedPiece, number>();

  for (const piece of pieces.filter(({ toll }) => toll)) {
    const candidates = SECTIONS.filter(
      section =>
        locate(piece.from, section).awayKm <= section.reachKm + piece.km,
    );
    for (const sample of cutUp(piece, SAMPLE_KM)) {
      const matches = drivenOn(candidates, sample);
      if (matches.length === 0) {
        unmatchedKm.set(piece, (unmatchedKm.get(piece) ?? 0) + sample.km);
      }
      for (const [section, km] of matches.filter(([, along]) => along !== 0)) {
        const before = driven.get(section) ?? { km: 0, entry: sample };
        driven.set(section, { km: before.km + km, entry: before.entry });
      }
    }
  }
  const tolls = [...driven].flatMap(([section, { km, entry }]) =>
    tollUse(section, km, entry),
  );
  return { tolls, unmatchedKm };
}

/** The Danube bridges are both a gate and a toll. */
export function tollsAtGate(
  { gateId, direction }: Crossing,
  at: Mark,
): TollUse[] {
  return tollSectionIdSchema.options
    .filter(id => {
      const place = TOLL_PLACES[id];
      return place.kind === 'gate' && place.gateId === gateId;
    })
    .map(sectionId => ({ sectionId, share: 1, direction, ...at }));
}
