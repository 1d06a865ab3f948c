import { ObservableValue } from '@/lib/observable-value';

export class ObservableState<State extends object> extends ObservableValue<State> {
  update(changes: Partial<State>): void {
    this.set({ ...this.get(), ...changes });
  }
}
