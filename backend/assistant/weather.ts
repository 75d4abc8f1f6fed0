import { sum } from 'd3-array';
import type { Answer } from '@kervan/domain/assistant/answer';
import type { QuestionOn } from '@kervan/domain/assistant/question';
import { instantFor } from '@kervan/domain/assistant/when';
import type { Town } from '@kervan/domain/routes/route';
import { MINUTE } from '@kervan/domain/time/units';
import { weatherAt } from '../weather/weatherAt';
import { askBack, type Inquiry } from './inquiry';
import { advisedOutline, aFewOf, townAtPosition } from './surroundings';

async function passingsFor(
  { where, when }: QuestionOn<'weather'>,
  inquiry: Inquiry,
): Promise<(Town & { at: number })[]> {
  const { now } = inquiry;
  if ('near' in where) {
    const towns =
      where.near === 'me' ? await townAtPosition(inquiry) : [where.near];
    return towns.map(town => ({
      ...town,
      at: instantFor(when, town.country, now) ?? now,
    }));
  }
  const { outline, visits, departAt } = await advisedOutline(
    where.along,
    when,
    inquiry,
  );
  return aFewOf(outline.towns, where.countries).map(town => {
    const behind = outline.gates.filter(({ atKm }) => atKm <= town.atKm);
    const waited = sum(
      visits.slice(0, behind.length),
      ({ wait }) => wait.minutes,
    );
    return { ...town, at: (departAt ?? now) + (town.atMin + waited) * MINUTE };
  });
}

export async function answerWeather(
  question: QuestionOn<'weather'>,
  inquiry: Inquiry,
): Promise<Answer> {
  const passings = await passingsFor(question, inquiry);
  const points = await weatherAt(inquiry.db, passings, inquiry.now);
  const places = passings.flatMap(({ label, country }, index) => {
    const weather = points[index];
    return weather ? { label, country, weather } : [];
  });
  return places.length > 0
    ? { kind: 'weather', places }
    : askBack('place', inquiry);
}
