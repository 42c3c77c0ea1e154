const ExpoNativeEnvironment = require('jest-expo/src/preset/nativeEnvironment.js');

/** jest-expo's environment with Node's `fetch` as `nodeFetch`, and timers that end with the test file. */
module.exports = class NativeEnvironment extends ExpoNativeEnvironment {
  #timers = new Set();

  async setup() {
    await super.setup();

    this.global.nodeFetch = fetch;

    // Query garbage collection and toasts leave timers that would keep the process alive.
    for (const name of ['setTimeout', 'setInterval']) {
      const startTimer = this.global[name];
      this.global[name] = (...timerArguments) => {
        const timer = startTimer(...timerArguments);
        // A finished timer would otherwise keep its app in memory.
        this.#timers.add(new WeakRef(timer));
        return timer;
      };
    }
  }

  async teardown() {
    this.#timers.forEach((timer) => clearTimeout(timer.deref()));
    await super.teardown();
  }
};
