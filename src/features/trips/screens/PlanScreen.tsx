import { useState } from 'react';
import { ScrollViewContainer } from 'react-native-reorderable-list';
import type { Way } from '@kervan/domain/costs/trip';
import { checkDates } from '@kervan/domain/trips/checks';
import { isComplete } from '@kervan/domain/trips/draft';
import { Choice } from '../../../shared/components/Choice';
import { Disclaimer } from '../../../shared/components/Disclaimer';
import { FeedStatus } from '../../../shared/components/FeedStatus';
import { Screen, screenContent } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useLastKnown } from '../../../shared/hooks/useLastKnown';
import { useNow } from '../../../shared/hooks/useNow';
import { useWords } from '../../../shared/hooks/useWords';
import type { ScreenProps } from '../../../shared/types/navigation';
import { CostSummary } from '../../costs/components/CostSummary';
import { CostFolds } from '../components/CostFolds';
import { DiscardButtons } from '../components/DiscardButtons';
import { PlanActions } from '../components/PlanActions';
import { PlanBasics } from '../components/PlanBasics';
import { PlanFooter } from '../components/PlanFooter';
import { PriceMoveNotice } from '../components/PriceMoveNotice';
import { WaySection } from '../components/WaySection';
import { usePlanEditor } from '../hooks/usePlanEditor';
import { useWorkedOut } from '../../costs/hooks/useWorkedOut';
import { planTitle } from '../utils/planWords';

const WAYS: Way[] = ['out', 'back'];

export function PlanScreen({ route }: ScreenProps<'Plan'>) {
  const words = useWords();
  const { t } = words;
  const editor = usePlanEditor(route.params.planId);
  const { draft, saved, edit } = editor;
  const workedOut = useWorkedOut(draft);
  const { itineraries, cost, roads } = workedOut;
  const shownCost = useLastKnown(cost, roads.loading);
  const [chosenWay, setWay] = useState<Way>('out');
  const way = draft.back ? chosenWay : 'out';
  const problems = checkDates(draft, {
    now: useNow(),
    arrivalAt: itineraries?.out.timeline.arrival.at ?? null,
    savedDepartureAt: saved?.out.departureAt,
  });

  return (
    <Screen
      title={planTitle(draft, words)}
      scroll={false}
      actions={<PlanActions draft={draft} way={way} workedOut={workedOut} />}
      footer={
        isComplete(draft) ? (
          <PlanFooter
            plan={draft}
            editor={editor}
            workedOut={workedOut}
            problem={problems.out ?? problems.back}
          />
        ) : (
          <Text tone="neutral" centred>
            {t('trips.choosePlaces')}
          </Text>
        )
      }
    >
      <ScrollViewContainer
        contentContainerStyle={screenContent}
        keyboardShouldPersistTaps="handled"
      >
        {cost && <PriceMoveNotice editor={editor} cost={cost} />}
        <PlanBasics
          draft={draft}
          problems={problems}
          startsOpen={draft !== saved}
          onChange={edit}
        />
        <FeedStatus feed={workedOut.feed} />
        {shownCost && (
          <CostSummary cost={shownCost} people={draft.budget.people} />
        )}
        {isComplete(draft) && (
          <Section title={t('trips.timeline')}>
            {draft.back && (
              <Choice
                label={t('borders.direction')}
                options={WAYS.map(value => ({
                  value,
                  label: t(`costs.way.${value}`),
                }))}
                value={way}
                onChange={setWay}
              />
            )}
            <WaySection
              plan={draft}
              way={way}
              workedOut={workedOut}
              onChange={edit}
            />
          </Section>
        )}
        {isComplete(draft) && shownCost && (
          <Section title={t('trips.money')}>
            <CostFolds
              plan={draft}
              editor={editor}
              itineraries={itineraries}
              cost={shownCost}
            />
            <Disclaimer />
          </Section>
        )}
        <DiscardButtons editor={editor} />
      </ScrollViewContainer>
    </Screen>
  );
}
