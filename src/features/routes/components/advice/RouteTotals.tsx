import { sum } from 'd3-array';
import type { RouteOutline } from '@kervan/domain/routes/route';
import type { GateVisit } from '@kervan/domain/routes/scoring';
import { Badge } from '../../../../shared/components/Badge';
import { Row } from '../../../../shared/components/Layout';
import { useWords } from '../../../../shared/hooks/useWords';

export function RouteTotals({
  route,
  visits,
}: {
  route: RouteOutline;
  visits: GateVisit[];
}) {
  const { t, format } = useWords();
  const duration = format.duration(
    route.durationMin + sum(visits, ({ wait }) => wait.minutes),
  );
  return (
    <Row wrap gap="xs">
      <Badge
        tone="accent"
        icon="clock-outline"
        label={t(visits.length > 0 ? 'routes.withWaits' : 'routes.driving', {
          duration,
        })}
      />
      <Badge label={format.km(route.distanceKm)} />
      <Badge label={t(`routes.precision.${route.precision}`)} />
    </Row>
  );
}
