import type { DisplayService } from '../../src/shared/types/services';

export class FakeDisplay implements DisplayService {
  keptAwake = false;

  keepAwake() {
    this.keptAwake = true;
    return () => {
      this.keptAwake = false;
    };
  }
}
