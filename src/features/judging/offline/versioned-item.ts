import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android accepts a write of any size but cannot read an item of more than about 2 MB. */
const MAX_ITEM_LENGTH = 1_500_000;

/** One AsyncStorage item whose JSON value is tagged with a format version. */
export class VersionedItem<Value> {
  constructor(
    private readonly key: string,
    private readonly version: number,
  ) {}

  /** Returns null for a missing item. Rejects for a failed read, malformed JSON or another version. */
  async read(): Promise<Value | null> {
    const text = await AsyncStorage.getItem(this.key);
    if (text === null) return null;
    const item = JSON.parse(text) as { version: number; value: Value };
    if (item.version !== this.version) {
      throw new Error(`Item ${this.key} has version ${item.version}; expected ${this.version}.`);
    }
    return item.value;
  }

  async write(value: Value): Promise<void> {
    const text = JSON.stringify({ version: this.version, value });
    if (text.length > MAX_ITEM_LENGTH) {
      throw new Error(`Item ${this.key} has ${text.length} characters; the limit is ${MAX_ITEM_LENGTH}.`);
    }
    await AsyncStorage.setItem(this.key, text);
  }

  async remove(): Promise<void> {
    await AsyncStorage.removeItem(this.key);
  }
}
