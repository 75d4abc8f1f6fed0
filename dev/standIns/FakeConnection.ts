import type { ConnectionService } from '../../src/shared/types/services';
import { Listeners } from './Listeners';

export class FakeConnection implements ConnectionService {
  private online = true;
  private readonly listeners = new Listeners<boolean>();

  watch(onChange: (online: boolean) => void) {
    onChange(this.online);
    return this.listeners.add(onChange);
  }

  setOnline(online: boolean): void {
    this.online = online;
    this.listeners.tell(online);
  }
}
