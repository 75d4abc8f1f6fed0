import { Divider } from 'react-native-paper';
import type { DateProblems } from '@kervan/domain/trips/checks';
import type { Draft } from '@kervan/domain/trips/draft';
import { DepartureField } from './DepartureField';
import { TownField } from './TownField';

interface Props {
  draft: Draft;
  problems: DateProblems;
  onChange(draft: Draft): void;
}

/** The rows for a trip's two towns and two dates. */
export function TravelFields({ problems, ...editing }: Props) {
  return (
    <>
      <TownField {...editing} way="out" />
      <Divider />
      <TownField {...editing} way="back" />
      <Divider />
      <DepartureField {...editing} way="out" problem={problems.out} />
      <Divider />
      <DepartureField {...editing} way="back" problem={problems.back} />
    </>
  );
}
