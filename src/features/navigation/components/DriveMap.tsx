import { useMemo } from 'react';
import type { Movement } from '@kervan/domain/navigation/movement';
import type { Precision, Route } from '@kervan/domain/routes/route';
import { NEAR_GATE_KM } from '@kervan/domain/waits/report';
import { useWords } from '../../../shared/hooks/useWords';
import { useServices } from '../../../shared/services/ServicesContext';
import type { RouteMapProps } from '../../../shared/types/map';
import { useGateConditions } from '../../routes/hooks/useGateConditions';
import { drawRoute } from '../../routes/utils/drawRoute';

/** An approximate line can be kilometres from the driver, and must stay in view. */
const ZOOMS: Record<Precision, number> = { street: 16, approximate: 10 };

interface Props extends Pick<RouteMapProps, 'camera' | 'padding' | 'onPan'> {
  route: Route;
  movement: Movement | null;
}

export function DriveMap({ route, movement, camera, ...map }: Props) {
  const { RouteMap } = useServices();
  const { format } = useWords();
  const { conditions } = useGateConditions(route.vehicleClass);
  const drawing = useMemo(
    () => drawRoute(route, conditions, format, NEAR_GATE_KM),
    [route, conditions, format],
  );
  const driver = useMemo(
    () => movement && { ...movement.last, heading: movement.heading ?? 0 },
    [movement],
  );
  return (
    <RouteMap
      {...drawing}
      {...map}
      driver={driver}
      camera={camera === 'driver' && !driver ? 'route' : camera}
      zoom={ZOOMS[route.precision]}
    />
  );
}
