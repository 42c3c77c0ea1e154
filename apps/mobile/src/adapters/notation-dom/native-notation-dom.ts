import type { NotationDom } from './notation-dom.ts';
import { VirtualElement } from './virtual-element.ts';

/** Defines the global `name` as `value` and returns a function that restores the previous one. */
function replaceGlobal(name: string, value: object): () => void {
  const previousDescriptor = Object.getOwnPropertyDescriptor(globalThis, name);
  Object.defineProperty(globalThis, name, { value, configurable: true });
  return () => {
    if (previousDescriptor) Object.defineProperty(globalThis, name, previousDescriptor);
    else Reflect.deleteProperty(globalThis, name);
  };
}

/**
 * Lets abcjs draw without a WebView. `document` exists only during the call, because other
 * libraries take its presence to mean that they run in a browser.
 */
export const nativeNotationDom: NotationDom = {
  runWithContainer(draw) {
    const element = new VirtualElement('div');
    const restoreDocument = replaceGlobal('document', {
      getElementById: () => element,
      createElementNS: (_namespace: string, tagName: string) => new VirtualElement(tagName),
    });
    const restoreNavigator = replaceGlobal('navigator', { userAgent: '' });
    try {
      return draw({ id: 'notation', element });
    } finally {
      restoreNavigator();
      restoreDocument();
    }
  },
};
