import type { RouteChoice } from '@kervan/domain/routes/choice';
import type { Journey } from '@kervan/domain/routes/journey';
import type { RouteOutline } from '@kervan/domain/routes/route';
import { laneOf } from '@kervan/domain/vehicle';
import { RowsCard } from '../../../../shared/components/Card';
import { Column } from '../../../../shared/components/Layout';
import { Notice } from '../../../../shared/components/Notice';
import { useWords } from '../../../../shared/hooks/useWords';
import { PassportSwitch } from '../../../borders/components/PassportSwitch';
import type { GateConditions } from '../../hooks/useGateConditions';
import { RouteDetails } from '../details/RouteDetails';
import { Answer } from './Answer';
import { BorderOptions } from './BorderOptions';
import { Caveats } from './Caveats';
import { CorridorOptions } from './CorridorOptions';
import { GateWaits } from './GateWaits';
import { LeftOutGates } from './LeftOutGates';
import { OwnGateNotices } from './OwnGateNotices';
import { RouteTotals } from './RouteTotals';

interface Props {
  journey: Journey;
  choice: RouteChoice;
  /** Null when no gate lets the driver through. */
  outline: RouteOutline | null;
  conditions: GateConditions;
}

export function AdvicePanel({ journey, choice, outline, conditions }: Props) {
  const { t } = useWords();
  const { advice, borders, corridors } = choice;
  const { best, leftOut } = advice;
  const lane = laneOf(conditions.traveller.vehicleClass);
  const offered = borders.flatMap(({ offers }) =>
    offers.map(({ visit }) => visit),
  );
  const passportsMatter = [...leftOut, ...offered].some(
    ({ gate }) => gate.passportLimited,
  );
  const withChoice = borders.filter(({ offers }) => offers.length > 1);
  const onlyOne = withChoice.length === 1;
  const access = (
    <>
      <LeftOutGates gates={leftOut} lane={lane} />
      {passportsMatter && (
        <RowsCard>
          <PassportSwitch />
        </RowsCard>
      )}
    </>
  );

  if (!best || !outline) {
    return (
      <>
        <Notice
          tone="bad"
          icon="boom-gate-alert"
          text={t('routes.advice.noWay')}
        />
        {access}
      </>
    );
  }
  return (
    <>
      <Column>
        <Answer choice={choice} visits={best.visits} />
        <RouteTotals route={outline} visits={best.visits} />
      </Column>
      <OwnGateNotices choice={choice} lane={lane} />
      <GateWaits visits={best.visits} conditions={conditions} />
      <Caveats advice={advice} />
      {withChoice.map(border => (
        <BorderOptions
          key={`${border.into} ${onlyOne}`}
          border={border}
          chosen={best}
          startsOpen={onlyOne}
        />
      ))}
      {corridors.length > 1 && (
        <CorridorOptions journey={journey} offers={corridors} />
      )}
      {access}
      <RouteDetails route={outline} visits={best.visits} now={conditions.now} />
    </>
  );
}
