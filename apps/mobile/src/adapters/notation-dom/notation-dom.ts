/** The part of a DOM element that is read after abcjs has drawn. */
export interface DrawnElement {
  readonly tagName: string;
  readonly children: ArrayLike<DrawnElement>;
  readonly textContent: string | null;
  getAttribute(name: string): string | null;
}

/** An empty element that `document.getElementById(id)` returns. */
interface NotationContainer {
  id: string;
  element: DrawnElement;
}

/** Supplies the global `document` that abcjs draws into. */
export interface NotationDom {
  /** Calls `draw` synchronously and returns its result. The container is valid only until then. */
  runWithContainer<Result>(draw: (container: NotationContainer) => Result): Result;
}
