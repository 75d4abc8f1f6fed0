import type { PushMessage, PushService } from '../../src/shared/types/services';
import { Listeners } from './Listeners';

export class FakePush implements PushService {
  registered: string[] = [];
  shown: PushMessage[] = [];
  private readonly listeners = new Listeners<PushMessage>();

  constructor(private readonly display?: PushService['show']) {}

  async register(userId: string) {
    this.registered.push(userId);
  }

  onMessage(listener: (message: PushMessage) => void) {
    return this.listeners.add(listener);
  }

  async show(message: PushMessage) {
    this.shown.push(message);
    await this.display?.(message);
  }

  /** Delivers a message, as a vendor would. */
  receive(message: PushMessage): void {
    this.listeners.tell(message);
  }
}
