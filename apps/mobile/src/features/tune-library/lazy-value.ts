/** Computes a value on first use and keeps it. A failure is not kept, so the next use retries. */
export class LazyValue<Value> {
  private readonly computeValue: () => Promise<Value>;
  private promise: Promise<Value> | null = null;

  constructor(computeValue: () => Promise<Value>) {
    this.computeValue = computeValue;
  }

  load(): Promise<Value> {
    this.promise ??= this.computeValue().catch((error: unknown) => {
      this.reset();
      throw error;
    });
    return this.promise;
  }

  reset(): void {
    this.promise = null;
  }
}
