const MIN_SAMPLE_RATE_HZ = 8_000;
const MAX_SAMPLE_RATE_HZ = 192_000;

/** Zero crossings of the windowed sinc on each side of its centre. */
const ZERO_CROSSING_COUNT = 4;
/** Fractional sample positions for which a kernel is tabulated. */
const PHASE_COUNT = 64;

function buildKernel(tapCount: number, cutoff: number, phase: number): Float32Array {
  const radius = tapCount / 2;
  return Float32Array.from({ length: tapCount }, (_, tapIndex) => {
    const distance = tapIndex - (radius - 1) - phase;
    const angle = Math.PI * cutoff * distance;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return cutoff * sinc * (0.5 + 0.5 * Math.cos((Math.PI * distance) / radius));
  });
}

export function concatenateSamples(first: Float32Array, second: Float32Array): Float32Array {
  const samples = new Float32Array(first.length + second.length);
  samples.set(first);
  samples.set(second, first.length);
  return samples;
}

/** Converts a stream to another sample rate. The output does not depend on the buffer sizes. */
export class Resampler {
  private readonly inputRateHz: number;
  private readonly outputRateHz: number;
  private readonly tapCount: number;
  private readonly kernels: Float32Array[];
  private pendingSamples: Float32Array = new Float32Array(0);
  /** Position in `pendingSamples` times `outputRateHz`: an integer, so no error accumulates. */
  private scaledPosition = 0;

  constructor(inputRateHz: number, outputRateHz: number) {
    if (!(inputRateHz >= MIN_SAMPLE_RATE_HZ && inputRateHz <= MAX_SAMPLE_RATE_HZ)) {
      throw new RangeError(
        `Unsupported sample rate: sampleRateHz=${inputRateHz}, range=${MIN_SAMPLE_RATE_HZ}..${MAX_SAMPLE_RATE_HZ}`,
      );
    }
    this.inputRateHz = Math.round(inputRateHz);
    this.outputRateHz = outputRateHz;
    const cutoff = Math.min(1, outputRateHz / inputRateHz);
    this.tapCount = 2 * Math.ceil(ZERO_CROSSING_COUNT / cutoff);
    this.kernels = Array.from({ length: PHASE_COUNT }, (_, phaseIndex) =>
      buildKernel(this.tapCount, cutoff, phaseIndex / PHASE_COUNT),
    );
  }

  /** Returns the output samples that `samples` completes. */
  resampleBuffer(samples: Float32Array): Float32Array {
    const { inputRateHz, outputRateHz, tapCount, kernels } = this;
    const input = concatenateSamples(this.pendingSamples, samples);
    let { scaledPosition } = this;
    const scaledEnd = (input.length - tapCount + 1) * outputRateHz;
    const outputCount = Math.max(0, Math.ceil((scaledEnd - scaledPosition) / inputRateHz));
    const output = new Float32Array(outputCount);
    for (let outputIndex = 0; outputIndex < outputCount; outputIndex++) {
      const startIndex = Math.floor(scaledPosition / outputRateHz);
      const scaledFraction = scaledPosition - startIndex * outputRateHz;
      const kernel = kernels[Math.floor((scaledFraction * PHASE_COUNT) / outputRateHz)]!;
      let sum = 0;
      for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
        sum += kernel[tapIndex]! * input[startIndex + tapIndex]!;
      }
      // One NaN would otherwise spread through every running mean of the recording.
      output[outputIndex] = Number.isFinite(sum) ? sum : 0;
      scaledPosition += inputRateHz;
    }
    const consumedCount = Math.floor(scaledPosition / outputRateHz);
    this.pendingSamples = input.slice(consumedCount);
    this.scaledPosition = scaledPosition - consumedCount * outputRateHz;
    return output;
  }
}
