import { useDrive, useDriveState } from '../../../store/drive';
import { useGuidance } from '../hooks/useGuidance';
import { useQueueWatch } from '../hooks/useQueueWatch';
import { useSessionUpload } from '../hooks/useSessionUpload';

function Guiding({ destination }: { destination: string }) {
  useGuidance(destination);
  return null;
}

/** Navigation's background work. It follows location and waits only during a drive. */
export function Guide() {
  useSessionUpload();
  useQueueWatch();
  const active = useDriveState() === 'active';
  const route = useDrive(({ drive }) => drive?.course.route);
  return active && route ? (
    <Guiding destination={route.destination.label} />
  ) : null;
}
