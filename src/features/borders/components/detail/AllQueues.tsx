import { directionSchema } from '@kervan/domain/gates/gate';
import { currentEstimate } from '@kervan/domain/waits/gateEstimates';
import { Fold } from '../../../../shared/components/Fold';
import { Icon } from '../../../../shared/components/Icon';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { VEHICLE_ICONS } from '../../../../shared/constants/vehicleIcons';
import { useWords } from '../../../../shared/hooks/useWords';
import { directionText, estimateText } from '../../utils/waitWords';
import { SourceAndAge } from '../WaitFigure';
import type { OutlookProps } from './WaitCard';

export function AllQueues({ outlook: { gate, estimates }, now }: OutlookProps) {
  const words = useWords();
  return (
    <Fold icon="truck" title={words.t('borders.allQueues')}>
      <Column gap="lg">
        {directionSchema.options.map(direction => (
          <Column key={direction} gap="md">
            <Text variant="titleSmall" role="heading">
              {directionText(words, gate, direction)}
            </Text>
            {gate.vehicleClasses.map(lane => {
              const estimate = currentEstimate(
                estimates,
                { direction, lane },
                now,
              );
              return (
                <Column key={lane} gap="xs" accessible>
                  <Row>
                    <Icon name={VEHICLE_ICONS[lane]} />
                    <Text fill>{words.t(`vehicleClass.${lane}`)}</Text>
                    <Text
                      variant={estimate ? 'titleMedium' : 'bodyMedium'}
                      tone={estimate ? undefined : 'neutral'}
                    >
                      {estimateText(words, estimate)}
                    </Text>
                  </Row>
                  {estimate && (
                    <Row wrap>
                      <SourceAndAge estimate={estimate} now={now} />
                    </Row>
                  )}
                </Column>
              );
            })}
          </Column>
        ))}
      </Column>
    </Fold>
  );
}
