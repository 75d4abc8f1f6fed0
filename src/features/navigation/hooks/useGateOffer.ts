import { useMutation } from '@tanstack/react-query';
import { offerKey, type GateOffer } from '@kervan/domain/navigation/betterGate';
import { useWords } from '../../../shared/hooks/useWords';
import { useServices } from '../../../shared/services/ServicesContext';
import { replaceRoute, updateSession, type Drive } from '../../../store/drive';
import { fetchRoute } from '../../routes/api/routing';
import { requestFromHere } from '../utils/requestFromHere';

/** The two answers to an offer of a better gate. */
export function useGateOffer(drive: Drive, offer: GateOffer) {
  const { t } = useWords();
  const { backend } = useServices();
  const { routeId, declinedOffers } = drive.session;
  const accept = useMutation({
    mutationFn: async () => {
      const request = { ...requestFromHere(t, drive), gateIds: offer.gateIds };
      replaceRoute(routeId, await fetchRoute(backend, request));
    },
  });
  const decline = () =>
    updateSession({ declinedOffers: [...declinedOffers, offerKey(offer)] });
  return { accept, decline };
}
