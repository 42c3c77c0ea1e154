import type { BrowserPhone } from '../harness/browser-phone.ts';

const STABLE_FRAME_COUNT = 6;
/** A screen that never stops changing, such as Listen while it records, is captured after this. */
const STABILITY_TIMEOUT_MS = 1_500;

/** Runs in the page. */
async function detectMutations(frameCount: number): Promise<boolean> {
  let mutationCount = 0;
  const observer = new MutationObserver((mutations) => (mutationCount += mutations.length));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  await document.fonts.ready;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
  return mutationCount > 0;
}

/** Waits until no API request is pending and the document has not changed for several frames. */
export async function waitUntilStable(phone: BrowserPhone): Promise<void> {
  const deadline = Date.now() + STABILITY_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const hadPendingRequests = phone.getPendingRequestCount() > 0;
    const hasChanged = await phone.page.evaluate(detectMutations, STABLE_FRAME_COUNT);
    if (!hadPendingRequests && !hasChanged) return;
  }
}
