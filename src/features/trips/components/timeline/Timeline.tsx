import { useState } from 'react';
import type { Way } from '@kervan/domain/costs/trip';
import type { Country } from '@kervan/domain/countries';
import type { Place } from '@kervan/domain/geo';
import { hasRoomForStop } from '@kervan/domain/trips/checks';
import { stopsWith } from '@kervan/domain/trips/draft';
import type { Itinerary } from '@kervan/domain/trips/itinerary';
import type { Plan, WayPlan } from '@kervan/domain/trips/plan';
import { RowsCard } from '../../../../shared/components/Card';
import { stepsOf, type Step } from '../../utils/steps';
import { AddStop } from './AddStop';
import { BorderStep } from './BorderStep';
import { DriveStep } from './DriveStep';
import { ArrivalStep, DepartureStep } from './EndSteps';
import { GateDialog } from './GateDialog';
import { NightStep } from './NightStep';
import { StepList } from './StepList';
import { StopDialog } from './StopDialog';
import { WayFigures } from './WayFigures';

interface Props {
  plan: Plan;
  way: Way;
  /** Null until the roads are known. */
  itinerary: Itinerary | null;
  loading: boolean;
  onChange(changes: Partial<WayPlan>): void;
}

/** One way in local times, which is also the editor of its stops and gates. */
export function Timeline({ plan, way, itinerary, loading, onChange }: Props) {
  const [openStop, setOpenStop] = useState<number | null>(null);
  const [openBorder, setOpenBorder] = useState<Country | null>(null);
  const stops = plan[way]?.stops ?? [];
  const hasRoom = hasRoomForStop(plan);
  const addStop = (place: Place, index?: number) =>
    onChange({ stops: stopsWith(plan, way, place, index) });

  function renderStep(step: Step) {
    switch (step.kind) {
      case 'start':
      case 'departure':
        return (
          <DepartureStep
            label={step.label}
            times={'at' in step ? step : null}
          />
        );
      case 'drive':
        return <DriveStep drive={step} onSleepIn={hasRoom ? addStop : null} />;
      case 'border':
        return (
          itinerary && (
            <BorderStep
              border={step}
              itinerary={itinerary}
              onPress={() => setOpenBorder(step.into)}
            />
          )
        );
      case 'stop':
      case 'night':
        return (
          <NightStep
            stop={step.stop}
            times={'at' in step ? step : null}
            usualEur={plan.budget.nightEur}
            draggable={stops.length > 1}
            onPress={() => setOpenStop(step.stopIndex)}
          />
        );
      case 'end':
      case 'arrival':
        return (
          <ArrivalStep label={step.label} times={'at' in step ? step : null} />
        );
    }
  }

  return (
    <>
      <RowsCard>
        {(itinerary || loading) && (
          <WayFigures route={itinerary?.route ?? null} />
        )}
        <StepList
          steps={stepsOf(plan, way, itinerary)}
          loading={loading}
          renderStep={renderStep}
          onReorder={reordered => onChange({ stops: reordered })}
        />
        <AddStop hasRoom={hasRoom} onAdd={addStop} />
      </RowsCard>
      {openStop !== null && (
        <StopDialog
          stops={stops}
          index={openStop}
          onChange={changed => onChange({ stops: changed })}
          onDismiss={() => setOpenStop(null)}
        />
      )}
      {openBorder && itinerary && (
        <GateDialog
          itinerary={itinerary}
          into={openBorder}
          onDismiss={() => setOpenBorder(null)}
          onChoose={gateIds => {
            setOpenBorder(null);
            onChange({ gateIds });
          }}
        />
      )}
    </>
  );
}
