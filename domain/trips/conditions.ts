import type { Tariffs } from '../costs/tariff';
import type { Traveller } from '../gates/access';
import type { AdviceInput } from '../routes/scoring';

/** All that a plan depends on and does not hold itself. */
export interface Conditions
  extends
    Pick<AdviceInput, 'gates' | 'waitAt'>,
    Pick<Traveller, 'passportsQualify'> {
  tariffs: Tariffs;
  now: number;
}
