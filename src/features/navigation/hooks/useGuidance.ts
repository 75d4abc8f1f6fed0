import type { Fix } from '@kervan/domain/geo';
import { guide } from '@kervan/domain/navigation/guidance';
import { useOnline } from '../../../shared/hooks/useOnline';
import { useWords } from '../../../shared/hooks/useWords';
import { activeDrive, updateSession, type Drive } from '../../../store/drive';
import { useGates } from '../../borders/hooks/useGates';
import { spokenPrompt } from '../utils/stepWords';
import { useFixes } from './useFixes';
import { useGateCheck } from './useGateCheck';
import { useRerouting } from './useRerouting';
import { useVoice } from './useVoice';

/** Guides the active drive. Fixes set all of it off, since timers stop with the screen off. */
export function useGuidance(destination: string): void {
  const words = useWords();
  const online = useOnline();
  const { say } = useVoice();
  const { data: gates = [] } = useGates();
  const reroute = useRerouting();
  const checkGates = useGateCheck();

  function moveOn({ course, session }: Drive, fix: Fix): void {
    const { progress, prompts } = guide(course, session.progress, fix);
    const { status } = progress;
    prompts.forEach(prompt =>
      say(spokenPrompt(words, { route: course.route, gates }, prompt)),
    );
    if (status === 'offRoute' && session.progress.status !== 'offRoute') {
      say(words.t(`navigation.offRoute.${online ? 'searching' : 'offline'}`));
    }
    updateSession({
      progress,
      state: status === 'arrived' ? 'ended' : 'active',
    });
  }

  useFixes(destination, fix => {
    const before = activeDrive();
    if (before) {
      moveOn(before, fix);
    }
    const drive = activeDrive();
    if (drive && online) {
      reroute(drive, fix.at);
      checkGates(drive);
    }
  });
}
