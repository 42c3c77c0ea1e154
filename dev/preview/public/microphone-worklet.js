const BUFFER_DURATION_SECONDS = 0.1;

/** Posts the input in buffers as long as a phone's. */
class MicrophoneProcessor extends AudioWorkletProcessor {
  #samples = [];

  process([[channel = []]]) {
    this.#samples.push(...channel);
    if (this.#samples.length >= sampleRate * BUFFER_DURATION_SECONDS) {
      this.port.postMessage(Float32Array.from(this.#samples.splice(0)));
    }
    return true;
  }
}

registerProcessor('microphone', MicrophoneProcessor);
