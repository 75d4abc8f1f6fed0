import { RowsCard } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { useWords } from '../../../shared/hooks/useWords';

const EXAMPLES = [
  ['wait', 'boom-gate'],
  ['gate', 'directions-fork'],
  ['stop', 'gas-station'],
  ['cost', 'cash-multiple'],
  ['vignette', 'highway'],
  ['weather', 'weather-partly-cloudy'],
] as const;

export function Examples({ onAsk }: { onAsk(text: string): void }) {
  const { t } = useWords();
  return (
    <RowsCard>
      {EXAMPLES.map(([name, icon]) => {
        const question = t(`assistant.example.${name}`);
        return (
          <ListRow
            key={name}
            icon={icon}
            title={question}
            onPress={() => onAsk(question)}
          />
        );
      })}
    </RowsCard>
  );
}
