import {
  betterGate,
  isGateCheckDue,
  offerKey,
  type GateOffer,
} from '@kervan/domain/navigation/betterGate';
import { useAlert } from '../../../shared/hooks/useAlert';
import { useWords } from '../../../shared/hooks/useWords';
import { logFailure } from '../../../shared/utils/log';
import { spokenWords } from '../../../shared/utils/spokenWords';
import { activeDrive, updateSession, type Drive } from '../../../store/drive';
import { offerText } from '../utils/offerWords';
import { requestFromHere } from '../utils/requestFromHere';
import { useAdviser } from './useAdviser';
import { useVoice } from './useVoice';

/** To be called with each fix. It looks for a better gate when that is due, and names each one once. */
export function useGateCheck(): (drive: Drive) => void {
  const words = useWords();
  const { say } = useVoice();
  const alert = useAlert('betterGate');
  const { advise, upToDate } = useAdviser();

  function present(routeId: string, offer: GateOffer | null): void {
    const announced = activeDrive(routeId)?.session.announcedOffers;
    if (!announced) {
      return;
    }
    updateSession({ offer });
    if (offer && !announced.includes(offerKey(offer))) {
      updateSession({ announcedOffers: [...announced, offerKey(offer)] });
      say(offerText(spokenWords(words), offer));
      alert({
        title: offerText(words, offer),
        body: words.t('navigation.offer.open'),
      });
    }
  }

  return drive => {
    const { routeId, progress, gatesCheckedAt } = drive.session;
    if (
      upToDate &&
      isGateCheckDue(drive.course.route, progress, gatesCheckedAt)
    ) {
      updateSession({ gatesCheckedAt: progress.movement?.last.at ?? null });
      const request = requestFromHere(words.t, drive);
      advise(request).then(
        advice => present(routeId, betterGate(advice, request.gateIds)),
        error => {
          logFailure('Checking the gates')(error);
          present(routeId, null);
        },
      );
    }
  };
}
