import { fuelTypeSchema, type VehicleClass } from '../vehicle';
import type { AssistantRequest } from './calls';
import type { NamedVehicle, Question } from './question';
import type { Gazetteer } from './reading/names';
import { readSentence, says, type Sentence } from './reading/sentence';
import { TOPIC_WORDS } from './reading/topicWords';
import { questionIn } from './topics';

/** "A car with a trailer" is not a car. */
// prettier-ignore
const MOST_PARTICULAR_FIRST: VehicleClass[] = [
  'truck', 'bus', 'car_trailer', 'camper', 'car',
];

interface Understood {
  /** With the earlier question that it completes, if it does. */
  text: string;
  question: Question;
  vehicle: NamedVehicle;
}

/** "Austria" or "near me", in reply to a question of the assistant's. */
function onlySaysWhere(sentence: Sentence): boolean {
  return (
    (sentence.names.length > 0 || says(sentence, 'me', 'nearest', 'onRoute')) &&
    ![...sentence.cues].some(cue => cue in TOPIC_WORDS)
  );
}

function vehicleIn(sentence: Sentence): NamedVehicle {
  return {
    vehicleClass:
      MOST_PARTICULAR_FIRST.find(cue => says(sentence, cue)) ?? null,
    fuelTypes: fuelTypeSchema.options.filter(cue => says(sentence, cue)),
  };
}

/** Reads a question in Turkish, German, English or any mix of them. */
export async function understand(
  asked: Pick<AssistantRequest, 'text' | 'unfinished' | 'hasRoute'>,
  gazetteer: Gazetteer,
): Promise<Understood> {
  const { text, unfinished, hasRoute } = asked;
  const sentence = await readSentence(text, gazetteer);
  if (unfinished !== null && onlySaysWhere(sentence)) {
    // Of two bare names the first is the origin, which is what a trip most often lacks.
    return understand(
      { text: `${text}, ${unfinished}`, unfinished: null, hasRoute },
      gazetteer,
    );
  }
  return {
    text,
    question: questionIn({ ...sentence, hasRoute }),
    vehicle: vehicleIn(sentence),
  };
}
