import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { VoiceEvent, VoiceKit, VoiceMode } from 'react-native-voicekit';
import { SECOND } from '@kervan/domain/time/units';
import type { DictationService } from '../shared/types/dictation';
import { logFailure } from '../shared/utils/log';
import { voiceLocales } from './voice';

const SILENCE_BEFORE = 8 * SECOND;
const SILENCE_AFTER = 1.5 * SECOND;

const permissions =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
    : [PERMISSIONS.ANDROID.RECORD_AUDIO];

export const dictation: DictationService = {
  async requestPermission() {
    for (const permission of permissions) {
      if ((await request(permission)) !== RESULTS.GRANTED) {
        return false;
      }
    }
    return true;
  },

  // On Android, the modes that stop by themselves can drop the final result. So
  // this follows the partial results, and times the silence itself.
  listen(language, { onText, onSilence, onError }) {
    let silence = setTimeout(onSilence, SILENCE_BEFORE);
    function onPartial(text: string) {
      clearTimeout(silence);
      silence = setTimeout(onSilence, SILENCE_AFTER);
      onText(text);
    }

    VoiceKit.addListener(VoiceEvent.PartialResult, onPartial);
    VoiceKit.addListener(VoiceEvent.Error, onError);
    VoiceKit.startListening({
      locale: voiceLocales[language],
      mode: VoiceMode.Continuous,
    }).catch(onError);

    return () => {
      clearTimeout(silence);
      VoiceKit.removeListener(VoiceEvent.PartialResult, onPartial);
      VoiceKit.removeListener(VoiceEvent.Error, onError);
      VoiceKit.stopListening().catch(logFailure('Closing the microphone'));
    };
  },
};
