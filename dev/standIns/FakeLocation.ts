import type { Fix, Point } from '@kervan/domain/geo';
import type {
  LocationService,
  PushMessage,
} from '../../src/shared/types/services';
import { Listeners } from './Listeners';

export class FakeLocation implements LocationService {
  /** How the driver answers when asked. */
  allowed = true;
  timesAsked = 0;
  /** Where the phone stands. Null is a phone that finds no satellites. */
  position: Point | null = null;
  ongoingNotices: PushMessage[] = [];
  private readonly listeners = new Listeners<Fix>();
  private nextReplayedFix?: ReturnType<typeof setTimeout>;

  get watched(): boolean {
    return this.listeners.count > 0;
  }

  async requestPermission() {
    this.timesAsked++;
    return this.allowed;
  }

  watch(onFix: (fix: Fix) => void) {
    const stop = this.listeners.add(onFix);
    const firstFix = setTimeout(() => {
      if (this.position) {
        const { lat, lng } = this.position;
        onFix({ lat, lng, at: Date.now(), accuracyM: 10, speedKmh: 0 });
      }
    }, 0);
    return () => {
      clearTimeout(firstFix);
      stop();
    };
  }

  keepRunning(notice: PushMessage) {
    this.ongoingNotices.push(notice);
    return () => {
      this.ongoingNotices = this.ongoingNotices.filter(
        other => other !== notice,
      );
    };
  }

  standAt(position: Point | null): void {
    clearTimeout(this.nextReplayedFix);
    this.position = position;
  }

  /** Plays a drive at one fix every `pace` milliseconds, whatever the fixes' own times. */
  replay([fix, ...rest]: Fix[], pace = 20): void {
    clearTimeout(this.nextReplayedFix);
    if (fix) {
      this.moveTo(fix);
      this.nextReplayedFix = setTimeout(() => this.replay(rest, pace), pace);
    }
  }

  moveTo(fix: Fix): void {
    this.position = fix;
    this.listeners.tell(fix);
  }
}
