import { Keyboard, Linking, StyleSheet } from 'react-native';
import { MAX_QUESTION_LENGTH } from '@kervan/domain/assistant/calls';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { Row } from '../../../shared/components/Layout';
import { MessageInput } from '../../../shared/components/MessageInput';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { useOnline } from '../../../shared/hooks/useOnline';
import { useWords } from '../../../shared/hooks/useWords';
import { logFailure } from '../../../shared/utils/log';
import { useQuestionDraft } from '../../../store/assistant';
import type { Asked } from '../hooks/useAsk';
import { useDictation } from '../hooks/useDictation';

const setDraft = (text: string) => useQuestionDraft.setState({ text });

function MicrophoneDenied() {
  const { t } = useWords();
  return (
    <Notice icon="microphone-off" text={t('assistant.microphone.denied')}>
      <Button
        kind="quiet"
        label={t('common.openSettings')}
        onPress={() =>
          Linking.openSettings().catch(logFailure('Opening the settings'))
        }
      />
    </Notice>
  );
}

interface Props {
  asking: boolean;
  onAsk(asked: Asked): void;
}

export function QuestionBar({ asking, onAsk }: Props) {
  const { t } = useWords();
  const online = useOnline();
  const draft = useQuestionDraft(({ text }) => text);
  const { status, heard, start, finish, dismiss } = useDictation(text =>
    text.length > MAX_QUESTION_LENGTH
      ? setDraft(text)
      : onAsk({ text, spoken: true }),
  );
  const listening = status === 'listening';
  const question = draft.trim();
  const over = question.length - MAX_QUESTION_LENGTH;
  const ready = online && !asking;
  const sendable = ready && !listening && question !== '' && over <= 0;

  function send() {
    if (sendable) {
      onAsk({ text: question });
      setDraft('');
      Keyboard.dismiss();
    }
  }

  return (
    <>
      {!online && (
        <Notice
          tone="warn"
          icon="cloud-off-outline"
          text={t('assistant.offline')}
        />
      )}
      {status === 'denied' && <MicrophoneDenied />}
      {status === 'notHeard' && (
        <Notice
          icon="microphone-question"
          text={t('assistant.microphone.notHeard')}
        />
      )}
      {over > 0 && (
        <Text variant="bodySmall" tone="bad" aria-live="polite">
          {t('assistant.tooLong', { most: MAX_QUESTION_LENGTH, over })}
        </Text>
      )}
      <Row gap="xs" style={styles.row}>
        <MessageInput
          label={t(
            listening ? 'assistant.microphone.listening' : 'assistant.question',
          )}
          value={listening ? heard : draft}
          readOnly={listening}
          enterKeyHint="send"
          submitBehavior="submit"
          onFocus={dismiss}
          onChangeText={setDraft}
          onSubmitEditing={send}
        />
        {listening ? (
          <IconButton
            filled
            tone="bad"
            icon="stop"
            label={t('assistant.microphone.finish')}
            onPress={finish}
          />
        ) : (
          <IconButton
            filled
            tone="accent"
            icon="microphone"
            label={t('assistant.microphone.start')}
            disabled={!ready}
            onPress={start}
          />
        )}
        <IconButton
          filled
          tone="accent"
          icon="send"
          label={t('assistant.send')}
          disabled={!sendable}
          onPress={send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });
