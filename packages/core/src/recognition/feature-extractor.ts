import { LiveFeedbackTracker, type LiveFeedback } from './live-feedback.ts';
import { computeMelodyStrengths } from './melody-strengths.ts';
import { computeQuaverScores, convertScoresToIntervals } from './quaver-scores.ts';
import { listQuaverGrids } from './quaver-tracker.ts';
import { concatenateSamples, Resampler } from './resampler.ts';
import {
  ANALYSIS_RATE_HZ,
  HOP_SAMPLES,
  SalienceAnalyzer,
  TUNING_COUNT,
  WINDOW_SAMPLES,
} from './salience.ts';
import { findMaximumIndex } from './statistics.ts';
import type { Steps } from './steps.ts';
import { MAX_LISTEN_SECONDS } from './stop-rule.ts';
import { computeOnsetCurve } from './tempo.ts';
import type { QuaverScores, TuneFeatures } from './tune-features.ts';

/** Turns one mono recording, buffer by buffer, into live feedback and features for the matcher. */
export class FeatureExtractor {
  private readonly sampleRateHz: number;
  private readonly resampler: Resampler;
  private readonly salienceAnalyzer = new SalienceAnalyzer();
  private readonly feedbackTracker = new LiveFeedbackTracker();
  private readonly salienceFrames: Float32Array[] = [];
  private readonly energyByTuning = new Float64Array(TUNING_COUNT);
  private pendingSamples: Float32Array = new Float32Array(0);
  private sampleCount = 0;

  /** @throws RangeError when `sampleRateHz` is outside 8 to 192 kHz. */
  constructor(sampleRateHz: number) {
    this.sampleRateHz = sampleRateHz;
    this.resampler = new Resampler(sampleRateHz, ANALYSIS_RATE_HZ);
  }

  /** Analyses the next `samples` (-1 to 1). Audio after MAX_LISTEN_SECONDS is ignored. */
  addSamples(samples: Float32Array): void {
    const remainingCount = Math.ceil(MAX_LISTEN_SECONDS * this.sampleRateHz) - this.sampleCount;
    const acceptedSamples = samples.subarray(0, remainingCount);
    this.sampleCount += acceptedSamples.length;
    this.pendingSamples = concatenateSamples(
      this.pendingSamples,
      this.resampler.resampleBuffer(acceptedSamples),
    );
    while (this.pendingSamples.length >= WINDOW_SAMPLES) {
      this.addFrame(this.pendingSamples.subarray(0, WINDOW_SAMPLES));
      this.pendingSamples = this.pendingSamples.subarray(HOP_SAMPLES);
    }
  }

  /** Returns the duration of the audio analysed so far. */
  getElapsedSeconds(): number {
    return this.sampleCount / this.sampleRateHz;
  }

  getFeedback(): LiveFeedback {
    return this.feedbackTracker.getFeedback();
  }

  /** Describes the audio received before the first step. `addSamples` may run between steps. */
  *extractFeatures(): Steps<TuneFeatures> {
    const strengths = yield* computeMelodyStrengths(
      [...this.salienceFrames],
      this.getTuningIndex(),
    );
    const onsetCurve = yield* computeOnsetCurve(strengths);
    const hypotheses: QuaverScores[] = [];
    for (const startFrames of yield* listQuaverGrids(onsetCurve)) {
      hypotheses.push(yield* computeQuaverScores(strengths, startFrames));
    }
    return { intervals: convertScoresToIntervals(hypotheses[0] ?? []), hypotheses };
  }

  private addFrame(windowSamples: Float32Array): void {
    const salience = this.salienceAnalyzer.computeSalience(windowSamples);
    this.salienceFrames.push(salience);
    for (let index = 0; index < salience.length; index++) {
      this.energyByTuning[index % TUNING_COUNT]! += salience[index]! * salience[index]!;
    }
    this.feedbackTracker.addFrame(
      windowSamples.subarray(-HOP_SAMPLES),
      salience,
      this.getTuningIndex(),
    );
  }

  private getTuningIndex(): number {
    return findMaximumIndex(this.energyByTuning);
  }
}
