import type { Unsubscribe } from '../../src/shared/types/services';

/** The subscribers to one of a stand-in's events. */
export class Listeners<Event> {
  private readonly all = new Set<(event: Event) => void>();

  get count(): number {
    return this.all.size;
  }

  add(listener: (event: Event) => void): Unsubscribe {
    this.all.add(listener);
    return () => {
      this.all.delete(listener);
    };
  }

  tell(event: Event): void {
    [...this.all].forEach(listener => listener(event));
  }
}
