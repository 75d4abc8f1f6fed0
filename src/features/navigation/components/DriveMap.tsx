import { useMemo } from 'react';
import type { Course } from '@kervan/domain/navigation/course';
import type { Progress } from '@kervan/domain/navigation/guidance';
import { poseOf } from '@kervan/domain/navigation/pose';
import type { Precision } from '@kervan/domain/routes/route';
import { NEAR_GATE_KM } from '@kervan/domain/waits/report';
import { useWords } from '../../../shared/hooks/useWords';
import { useServices } from '../../../shared/services/ServicesContext';
import type { RouteMapProps } from '../../../shared/types/map';
import { useGateConditions } from '../../routes/hooks/useGateConditions';
import { drawRoute } from '../../routes/utils/drawRoute';

/** An approximate line can be kilometres from the driver, and must stay in view. */
const ZOOMS: Record<Precision, number> = { street: 16, approximate: 10 };

interface Props extends Pick<RouteMapProps, 'camera' | 'padding' | 'onPan'> {
  course: Course;
  progress: Progress;
}

export function DriveMap({ course, progress, camera, ...map }: Props) {
  const { route } = course;
  const { RouteMap } = useServices();
  const { format } = useWords();
  const { conditions } = useGateConditions(route.vehicleClass);
  const approachKm = camera === 'route' ? undefined : NEAR_GATE_KM;
  const drawing = useMemo(
    () => drawRoute(route, conditions, format, approachKm),
    [route, conditions, format, approachKm],
  );
  const driver = useMemo(() => poseOf(course, progress), [course, progress]);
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
