import type { AudioOutput } from '@tune-tracker/mobile/adapters/audio-output/audio-output.ts';

export const previewAudioOutput: AudioOutput = {
  loadWav(wavBytes, { onEnd }) {
    const url = URL.createObjectURL(new Blob([wavBytes.slice()], { type: 'audio/wav' }));
    const audio = new Audio(url);
    audio.addEventListener('ended', onEnd);

    return Promise.resolve({
      play: () => audio.play(),
      pause: () => audio.pause(),
      seekTo(positionSeconds) {
        audio.currentTime = positionSeconds;
        return Promise.resolve();
      },
      setLooping(isLooping) {
        audio.loop = isLooping;
      },
      getPositionSeconds: () => audio.currentTime,
      release() {
        audio.pause();
        URL.revokeObjectURL(url);
      },
    });
  },
};
