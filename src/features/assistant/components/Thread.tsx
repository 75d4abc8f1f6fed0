import { useEffect, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutRectangle,
} from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Disclaimer } from '../../../shared/components/Disclaimer';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { Column } from '../../../shared/components/Layout';
import { Loading } from '../../../shared/components/Loading';
import { screenContent } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { corner, space, useAppTheme } from '../../../shared/constants/theme';
import { useNow } from '../../../shared/hooks/useNow';
import { useWords } from '../../../shared/hooks/useWords';
import { useThread, type Exchange } from '../../../store/assistant';
import { AnswerView } from './answers/AnswerView';
import { Examples } from './Examples';

interface Props {
  asking: boolean;
  error: unknown;
  /** Absent once the day's questions are used up. */
  onAsk?(text: string): void;
}

function Question({ text }: { text: string }) {
  const { tones } = useAppTheme();
  return (
    <View style={[styles.question, { backgroundColor: tones.accent.ground }]}>
      <Text variant="bodyLarge" selectable>
        {text}
      </Text>
    </View>
  );
}

function Answered({
  exchange,
  onAsk,
}: Pick<Props, 'onAsk'> & { exchange: Exchange }) {
  const { format } = useWords();
  const now = useNow();
  return (
    <Column>
      <Question text={exchange.question} />
      <AnswerView exchange={exchange} onAsk={onAsk} />
      <Text variant="bodySmall" tone="neutral" style={styles.age}>
        {format.age(exchange.answeredAt, now)}
      </Text>
    </Column>
  );
}

function Unanswered({ text, asking, error, onAsk }: Props & { text: string }) {
  const { t } = useWords();
  return (
    <Column>
      <Question text={text} />
      <FailureNotice error={error} />
      {asking && <Loading />}
      {!asking && onAsk && (
        <Button
          kind="secondary"
          label={t('common.retry')}
          onPress={() => onAsk(text)}
        />
      )}
    </Column>
  );
}

function Welcome({ onAsk }: Pick<Props, 'onAsk'>) {
  const { t } = useWords();
  return (
    <Column>
      <Text variant="headlineSmall" role="heading">
        {t('assistant.welcome')}
      </Text>
      <Text tone="neutral" style={styles.abilities}>
        {t('assistant.abilities')}
      </Text>
      {onAsk && <Examples onAsk={onAsk} />}
    </Column>
  );
}

export function Thread(props: Props) {
  const { onAsk } = props;
  const { exchanges, unanswered } = useThread();
  const newest = unanswered === null ? exchanges.at(-1) : undefined;

  // To the newest question, and not to the end, so that a long answer is read from its top.
  const scrollView = useRef<ScrollView>(null);
  const [newestLayout, setNewestLayout] = useState<LayoutRectangle>();
  useEffect(() => {
    const top = newestLayout?.y ?? 0;
    scrollView.current?.scrollTo({ y: Math.max(0, top - space.sm) });
  }, [newestLayout]);

  return (
    <ScrollView
      ref={scrollView}
      contentContainerStyle={[screenContent, styles.content]}
      keyboardShouldPersistTaps="handled"
    >
      {exchanges
        .filter(exchange => exchange !== newest)
        .map(exchange => (
          <Answered key={exchange.id} exchange={exchange} />
        ))}
      <View
        aria-live="polite"
        onLayout={({ nativeEvent }) => setNewestLayout(nativeEvent.layout)}
      >
        {newest && <Answered key={newest.id} exchange={newest} onAsk={onAsk} />}
        {unanswered !== null && <Unanswered {...props} text={unanswered} />}
        {!newest && unanswered === null && <Welcome onAsk={onAsk} />}
      </View>
      <View style={styles.foot}>
        <Disclaimer />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    borderRadius: corner.lg,
    borderBottomEndRadius: corner.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  age: { paddingHorizontal: space.md },
  abilities: { marginBottom: space.sm },
  foot: { marginTop: 'auto' },
});
