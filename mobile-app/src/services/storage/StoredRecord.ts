import { createEmitter } from '../createEmitter';
import type { KeyValueStorage } from '../device';
import { readJson, writeJson } from './jsonStorage';

/** Values by id that are read from memory and, between `open` and `close`, saved under one key. */
export class StoredRecord<Value> {
  readonly changes = createEmitter();

  /** A change replaces this object. */
  values: Readonly<Record<string, Value>> = {};

  private isOpen = false;
  private isRestored = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
  ) {}

  async open(): Promise<void> {
    this.isOpen = true;
    const storedValues = await readJson<Record<string, Value>>(this.storage, this.key);
    this.isRestored = true;
    this.replaceValues({ ...storedValues, ...this.values });
  }

  close(): void {
    this.isOpen = false;
  }

  setValue(id: string, value: Value): void {
    this.replaceValues({ ...this.values, [id]: value });
  }

  removeValue(id: string): void {
    const remainingValues = { ...this.values };
    delete remainingValues[id];
    this.replaceValues(remainingValues);
  }

  private replaceValues(values: Record<string, Value>): void {
    this.values = values;
    this.changes.emit();
    if (this.isOpen && this.isRestored) {
      void writeJson(this.storage, this.key, values);
    }
  }
}
