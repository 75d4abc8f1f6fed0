import { useState } from 'react';
import { isComplete } from '@kervan/domain/trips/draft';
import { RowsCard } from '../../../shared/components/Card';
import { Choice } from '../../../shared/components/Choice';
import { Disclaimer } from '../../../shared/components/Disclaimer';
import { FeedStatus } from '../../../shared/components/FeedStatus';
import { Loading } from '../../../shared/components/Loading';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import type { ScreenProps } from '../../../shared/types/navigation';
import { setPreferences } from '../../../store/settings';
import { RoutingNotice } from '../../routes/components/RoutingNotice';
import { CostHeadline } from '../components/CostHeadline';
import { CountryPrices } from '../components/prices/CountryPrices';
import { QuoteCost } from '../components/QuoteCost';
import { QuoteForm } from '../components/QuoteForm';
import { VehicleField } from '../components/travel/VehicleField';
import { useQuoteDraft } from '../hooks/useQuoteDraft';
import { useTariffs } from '../../routes/hooks/useTariffs';
import { useWorkedOut } from '../hooks/useWorkedOut';

const VIEWS = ['route', 'countries'] as const;

export function CostsScreen({ route: { params } }: ScreenProps<'Costs'>) {
  const { t } = useWords();
  const [view, setView] = useState(params?.country ? VIEWS[1] : VIEWS[0]);
  const draft = useQuoteDraft();
  const { itineraries, cost, roads, feed } = useWorkedOut(draft);
  const tariffs = useTariffs().data;

  return (
    <Screen
      title={t('costs.title')}
      footer={view === 'route' && cost && <CostHeadline cost={cost} />}
    >
      <Choice
        label={t('costs.title')}
        options={VIEWS.map(value => ({
          value,
          label: t(`costs.view.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      <FeedStatus feed={feed} />
      {view === 'route' ? (
        <>
          <QuoteForm
            draft={draft}
            arrivalAt={itineraries?.out.timeline.arrival.at ?? null}
          />
          {!isComplete(draft) && (
            <Text variant="bodyLarge" centred>
              {t('costs.choosePlaces')}
            </Text>
          )}
          <RoutingNotice error={roads.error} onRetry={roads.retry} />
          {roads.loading && <Loading />}
          {itineraries && cost && (
            <QuoteCost draft={draft} itineraries={itineraries} cost={cost} />
          )}
        </>
      ) : (
        <>
          <RowsCard>
            <VehicleField
              vehicle={draft.vehicle}
              onChange={vehicle => setPreferences({ vehicle })}
            />
          </RowsCard>
          {tariffs && (
            <CountryPrices
              tariffs={tariffs}
              vehicle={draft.vehicle}
              first={params?.country}
            />
          )}
        </>
      )}
      <Disclaimer />
    </Screen>
  );
}
