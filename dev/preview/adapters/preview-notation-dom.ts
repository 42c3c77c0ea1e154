import type { NotationDom } from '@tune-tracker/mobile/adapters/notation-dom/notation-dom.ts';

/** A browser does not allow `document` to be replaced, so abcjs draws into the real one. */
export const previewNotationDom: NotationDom = {
  runWithContainer(draw) {
    const element = document.createElement('div');
    element.id = 'notation';
    document.body.append(element);
    try {
      return draw({ id: element.id, element });
    } finally {
      element.remove();
    }
  },
};
