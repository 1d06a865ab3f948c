interface UnsavedInput {
  value: unknown;
  /** Null for an input that is not in a sheet. */
  sheetTitle: string | null;
}

type InputsByKey = Map<string, UnsavedInput>;

/** Carries unsaved input, in memory only, from an expired session to the same user's next session. */
class InputRetention {
  private readonly mountedInputs: InputsByKey = new Map();
  private suspended: { userId: string; inputs: InputsByKey } | null = null;
  private restorableInputs: InputsByKey = new Map();

  /** Records a mounted, unsaved input. Returns a function that removes the record. */
  track(key: string, input: UnsavedInput): () => void {
    this.mountedInputs.set(key, input);
    return () => void this.mountedInputs.delete(key);
  }

  /** Copies the unsaved inputs for `userId` and returns them. `take` finds none until `resume`. */
  suspend(userId: string): UnsavedInput[] {
    const inputs = new Map([...this.restorableInputs, ...this.mountedInputs]);
    this.clear();
    this.suspended = { userId, inputs };
    return [...inputs.values()];
  }

  /** Makes the suspended inputs restorable and returns them, or discards them if `userId` is not their owner. */
  resume(userId: string): UnsavedInput[] {
    const inputs: InputsByKey = this.suspended?.userId === userId ? this.suspended.inputs : new Map();
    this.clear();
    this.restorableInputs = inputs;
    return [...inputs.values()];
  }

  /** Returns the restorable input of `key`, and keeps it. */
  peek(key: string): UnsavedInput | undefined {
    return this.restorableInputs.get(key);
  }

  /** Removes and returns the restorable input of `key`. */
  take(key: string): UnsavedInput | undefined {
    const input = this.restorableInputs.get(key);
    this.restorableInputs.delete(key);
    return input;
  }

  clear(): void {
    this.suspended = null;
    this.restorableInputs = new Map();
  }
}

export const inputRetention = new InputRetention();
