import {
  renderTuneAudio,
  type BarCue,
  type TuneAudioRequest,
} from '@tune-tracker/core/playback/tune-audio.ts';
import type { AudioClip, AudioOutput } from '../../../adapters/audio-output/audio-output.ts';

const POLL_INTERVAL_MS = 50;
/** Half the poll interval, so that the highlight is on time on average. */
const LOOKAHEAD_SECONDS = 0.025;

export interface PlayerState {
  status: 'stopped' | 'playing' | 'paused';
  /** The written bar that is playing or paused. */
  barIndex: number | null;
}

interface Track {
  clip: AudioClip;
  barCues: BarCue[];
}

type Adjustments = Pick<TuneAudioRequest, 'speedPercent' | 'transpositionSemitones'>;

interface TunePlayerOptions extends Pick<TuneAudioRequest, 'source' | 'type'> {
  audioOutput: AudioOutput;
  onError: (error: unknown) => void;
}

/** Plays one setting and reports its current bar. Audio is synthesized when it is first played. */
export class TunePlayer {
  private readonly options: TunePlayerOptions;
  private readonly listeners = new Set<() => void>();
  private state: PlayerState = { status: 'stopped', barIndex: null };
  private adjustments: Adjustments = { speedPercent: 100, transpositionSemitones: 0 };
  private isLooping = false;
  private track: Track | null = null;
  /** The position as an index into `barCues`, which survives a change of speed or key. */
  private cueIndex = 0;
  /** Aborted when the latest `play` call is superseded. */
  private playController = new AbortController();

  constructor(options: TunePlayerOptions) {
    this.options = options;
  }

  readonly getState = (): PlayerState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Plays from the start of the written bar `barIndex`, or else of the current bar. */
  readonly play = (barIndex?: number): void => {
    this.playController.abort();
    this.playController = new AbortController();
    const { signal } = this.playController;
    this.setState({ status: 'playing', barIndex: barIndex ?? this.state.barIndex ?? 0 });
    this.startTrack(barIndex, signal).catch((error: unknown) => {
      if (signal.aborted) return;
      this.stop();
      this.options.onError(error);
    });
  };

  readonly pause = (): void => {
    this.playController.abort();
    this.track?.clip.pause();
    this.setState({ ...this.state, status: 'paused' });
  };

  /** Returns to the start and frees the audio. */
  readonly stop = (): void => {
    this.releaseTrack();
    this.cueIndex = 0;
    this.setState({ status: 'stopped', barIndex: null });
  };

  /** Playback continues from the current bar. */
  setAdjustments(adjustments: Adjustments): void {
    this.adjustments = adjustments;
    this.releaseTrack();
    if (this.state.status === 'playing') this.play();
  }

  setLooping(isLooping: boolean): void {
    this.isLooping = isLooping;
    this.track?.clip.setLooping(isLooping);
  }

  private async startTrack(barIndex: number | undefined, signal: AbortSignal): Promise<void> {
    const track = this.track ?? (await this.loadTrack(signal));
    if (track === null) return;
    if (barIndex !== undefined) {
      this.cueIndex = track.barCues.findIndex((cue) => cue.barIndex === barIndex);
    }
    await track.clip.seekTo(track.barCues[this.cueIndex]?.startSeconds ?? 0);
    if (signal.aborted) return;
    const timer = setInterval(() => this.updateCurrentBar(track), POLL_INTERVAL_MS);
    signal.addEventListener('abort', () => clearInterval(timer));
    await track.clip.play();
  }

  /** Returns null when `signal` was aborted while the clip was loading. */
  private async loadTrack(signal: AbortSignal): Promise<Track | null> {
    const { audioOutput, source, type } = this.options;
    const { wavBytes, barCues } = renderTuneAudio({ source, type, ...this.adjustments });
    const clip = await audioOutput.loadWav(wavBytes, { onEnd: this.stop, onInterrupt: this.pause });
    if (signal.aborted) {
      clip.release();
      return null;
    }
    clip.setLooping(this.isLooping);
    this.track = { clip, barCues };
    return this.track;
  }

  private releaseTrack(): void {
    this.playController.abort();
    this.track?.clip.release();
    this.track = null;
  }

  private updateCurrentBar({ clip, barCues }: Track): void {
    const positionSeconds = clip.getPositionSeconds() + LOOKAHEAD_SECONDS;
    this.cueIndex = barCues.findLastIndex(({ startSeconds }) => startSeconds <= positionSeconds);
    this.setState({ status: 'playing', barIndex: barCues[this.cueIndex]?.barIndex ?? null });
  }

  private setState(state: PlayerState): void {
    if (state.status === this.state.status && state.barIndex === this.state.barIndex) return;
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
