import type { RingState } from '../assistant/ring-state';
import { ObservableState } from './observable-state';
import { VersionedItem } from './versioned-item';

const MAX_TRIAL_COUNT = 20;

interface DraftStoreState {
  isLoaded: boolean;
  /** Most recently changed first. */
  rings: RingState[];
}

/** One user's unconfirmed input. It is shown at once and written behind, so a tap never waits for storage. */
export class DraftStore {
  readonly state = new ObservableState<DraftStoreState>({ isLoaded: false, rings: [] });
  private readonly item: VersionedItem<RingState[]>;

  constructor(userId: string) {
    this.item = new VersionedItem(`salto:judging-drafts:${userId}`, 1);
  }

  async load(): Promise<void> {
    const rings = await this.item.read().catch(() => null);
    this.state.update({ isLoaded: true, rings: rings ?? [] });
  }

  /** A failed write loses only the protection against a restart; confirming reports a failing storage. */
  setRing(ring: RingState): void {
    const otherRings = this.state.get().rings.filter(({ trialId }) => trialId !== ring.trialId);
    const rings = [ring, ...otherRings].slice(0, MAX_TRIAL_COUNT);
    this.state.update({ rings });
    this.item.write(rings).catch(() => undefined);
  }

  async clear(): Promise<void> {
    await this.item.remove();
    this.state.update({ rings: [] });
  }
}
