import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useServices } from '../../../shared/services/ServicesContext';
import { logFailure } from '../../../shared/utils/log';

type Status = 'off' | 'listening' | 'finished' | 'denied' | 'notHeard';

/** Takes down one spoken question at a time. Permission is asked for on the first start. */
export function useDictation(onHeard: (text: string) => void) {
  const { dictation, voice } = useServices();
  const language = useLanguage();
  const [status, setStatus] = useState<Status>('off');
  const [heard, setHeard] = useState('');

  const fail = useCallback((error: unknown) => {
    logFailure('Listening')(error);
    setStatus('notHeard');
  }, []);
  const finish = useCallback(() => setStatus('finished'), []);
  const dismiss = useCallback(() => setStatus('off'), []);
  const handOver = useEffectEvent(() => {
    setStatus(heard.trim() ? 'off' : 'notHeard');
    if (heard.trim()) {
      onHeard(heard.trim());
    }
  });

  useEffect(() => {
    if (status === 'finished') {
      handOver();
    }
    return status === 'listening'
      ? dictation.listen(language, {
          onText: setHeard,
          onSilence: finish,
          onError: fail,
        })
      : undefined;
  }, [status, dictation, language, finish, fail]);
  useFocusEffect(useCallback(() => dismiss, [dismiss]));

  async function start() {
    const allowed = await dictation.requestPermission();
    // The microphone would hear the last answer.
    await voice.stop();
    setHeard('');
    setStatus(allowed ? 'listening' : 'denied');
  }

  return { status, heard, start: () => start().catch(fail), finish, dismiss };
}
