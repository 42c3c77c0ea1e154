/** Work that yields between short steps, so that a phone can draw frames while it runs. */
export type Steps<Result> = Generator<void, Result, void>;

/** A slice ends with the first step that finishes after this time. */
const TIME_SLICE_MS = 16;

/** Runs `steps` to completion without a pause. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/**
 * Runs `steps` to completion, returning to the event loop after every TIME_SLICE_MS.
 * @throws Error when `signal` is aborted.
 */
export async function runStepsInSlices<Result>(
  steps: Steps<Result>,
  signal?: { readonly aborted: boolean },
): Promise<Result> {
  let sliceStartMs = performance.now();
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
  }
  throw new Error('Steps were cancelled: signal.aborted=true');
}
