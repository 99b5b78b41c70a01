/**
 * Storage in a Map. `fault(call)` is asked before each call, and may answer `refuse`, to throw
 * without acting, or `lie`, to act and then throw.
 */
export class MemoryStorage {
  calls = [];
  fault = () => undefined;

  constructor(entries = []) {
    this.values = new Map(entries);
  }

  copy() {
    return new MemoryStorage(this.values);
  }

  async #call(call, act) {
    const verdict = this.fault({ ...call, index: this.calls.length });
    this.calls.push({ op: call.op, key: call.key, bytes: Buffer.byteLength(call.value ?? '') });
    const result = verdict === 'refuse' ? undefined : act();
    if (verdict) {
      throw new Error(`Storage fault at ${call.op} ${call.key}`);
    }
    return result;
  }

  getItem(key) {
    return this.#call({ op: 'get', key }, () => this.values.get(key) ?? null);
  }

  async setItem(key, value) {
    await this.#call({ op: 'set', key, value }, () => this.values.set(key, value));
  }

  async removeItem(key) {
    await this.#call({ op: 'remove', key }, () => this.values.delete(key));
  }
}
