import { useMemo, useState, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { legsOf } from '@kervan/domain/routes/journey';
import { decodeLine } from '@kervan/domain/routes/line';
import { IconButton } from '../../../../shared/components/IconButton';
import { corner, space, useAppTheme } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { useServices } from '../../../../shared/services/ServicesContext';
import type { MapMarker, MapSegment } from '../../../../shared/types/map';
import { usePlanner, type PlannerForm } from '../../../../store/planner';
import type { PlannedRoute } from '../../hooks/usePlannedRoute';
import {
  drawRoute,
  placeMarker,
  type RouteDrawing,
} from '../../utils/drawRoute';

/** The least that is left to the map, clear of the panels. On a small phone the answer comes first. */
const clearHeight = (windowHeight: number) => (windowHeight < 700 ? 130 : 200);

function drawPlaces({ origin, stops, destination }: PlannerForm): RouteDrawing {
  const markers = [
    origin && placeMarker('origin', origin),
    ...stops.map(stop => placeMarker('stop', stop)),
    destination && placeMarker('destination', destination),
  ];
  return { segments: [], markers: markers.filter(marker => marker !== null) };
}

function otherCorridors({
  journey,
  choice,
}: Pick<PlannedRoute, 'journey' | 'choice'>): MapSegment[] {
  if (!journey || !choice) {
    return [];
  }
  return choice.corridors
    .filter(({ chosen }) => !chosen)
    .map(({ scored }) => ({
      points: legsOf(journey, scored.option).flatMap(leg =>
        decodeLine(leg.polyline),
      ),
      tone: 'neutral',
    }));
}

function useDrawing({
  outline,
  conditions,
  journey,
  choice,
}: PlannedRoute): RouteDrawing {
  const { format } = useWords();
  const form = usePlanner();
  return useMemo(() => {
    if (!outline) {
      return drawPlaces(form);
    }
    const { segments, markers } = drawRoute(outline, conditions, format);
    return {
      segments: [...otherCorridors({ journey, choice }), ...segments],
      markers,
    };
  }, [outline, conditions, journey, choice, form, format]);
}

/** On the small map, the waits at several gates would cover each other. The panel lists them. */
function uncrowded(markers: MapMarker[]): MapMarker[] {
  const crowded = markers.filter(({ caption }) => caption !== null).length > 1;
  return crowded
    ? markers.map(marker => ({ ...marker, caption: null }))
    : markers;
}

interface Props {
  planned: PlannedRoute;
  enlarged: boolean;
  onEnlarge(enlarged: boolean): void;
}

/** Its children float over its top. Its foot lies under the round corners of the panel below. */
export function PlannerMap({
  planned,
  enlarged,
  onEnlarge,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const { RouteMap } = useServices();
  const window = useWindowDimensions();
  const { segments, markers } = useDrawing(planned);
  const [top, setTop] = useState(0);
  const bottom = enlarged ? 0 : corner.xl;
  return (
    <View
      style={[styles.grow, { paddingBottom: bottom, marginBottom: -bottom }]}
    >
      <RouteMap
        segments={segments}
        markers={enlarged ? markers : uncrowded(markers)}
        padding={{ top, bottom }}
      />
      <View
        style={[styles.floating, { borderColor: colors.outline }]}
        onLayout={({ nativeEvent }) =>
          setTop(space.sm + nativeEvent.layout.height)
        }
      >
        {children}
      </View>
      <View style={[styles.clear, { minHeight: clearHeight(window.height) }]}>
        {planned.outline && (
          <IconButton
            filled
            icon={enlarged ? 'arrow-collapse' : 'arrow-expand'}
            label={enlarged ? t('routes.shrinkMap') : t('routes.enlargeMap')}
            onPress={() => onEnlarge(!enlarged)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  floating: {
    marginTop: space.sm,
    marginHorizontal: space.sm,
    borderRadius: corner.lg,
    borderWidth: StyleSheet.hairlineWidth,
  },
  clear: {
    alignItems: 'flex-end',
    padding: space.sm,
    pointerEvents: 'box-none',
  },
});
