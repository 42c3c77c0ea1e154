import type { DrawnElement } from './notation-dom.ts';
import { estimateTextWidth, LINE_HEIGHT_EM } from './text-metrics.ts';

/** An in-memory element with the subset of the DOM API that abcjs's renderer calls. */
export class VirtualElement implements DrawnElement {
  readonly tagName: string;
  readonly children: VirtualElement[] = [];
  readonly style: Record<string, string> = {};
  parentNode: VirtualElement | null = null;
  textContent = '';
  private readonly attributes = new Map<string, string | number>();

  constructor(tagName: string) {
    this.tagName = tagName;
  }

  get parentElement(): VirtualElement | null {
    return this.parentNode;
  }

  get firstChild(): VirtualElement | null {
    return this.children[0] ?? null;
  }

  /** abcjs assigns only the empty string, to clear the element. */
  set innerHTML(_markup: '') {
    this.children.length = 0;
  }

  getAttribute(name: string): string | null {
    return this.attributes.get(name)?.toString() ?? null;
  }

  setAttribute(name: string, value: string | number): void {
    this.attributes.set(name, value);
  }

  setAttributeNS(_namespace: string | null, name: string, value: string | number): void {
    this.setAttribute(name, value);
  }

  appendChild(child: VirtualElement): void {
    this.insertBefore(child, null);
  }

  insertBefore(child: VirtualElement, nextSibling: VirtualElement | null): void {
    child.parentNode?.removeChild(child);
    const index = nextSibling ? this.children.indexOf(nextSibling) : this.children.length;
    this.children.splice(index, 0, child);
    child.parentNode = this;
  }

  removeChild(child: VirtualElement): void {
    this.children.splice(this.children.indexOf(child), 1);
    child.parentNode = null;
  }

  addEventListener(): void {
    // abcjs registers pointer listeners for note selection; these elements receive no events.
  }

  /** Estimates the size of a `<text>` element, whose children are its lines. */
  getBBox(): { width: number; height: number } {
    const fontSize = Number(this.getAttribute('font-size'));
    const lineWidths = this.children.map((line) => estimateTextWidth(line.textContent, fontSize));
    return {
      width: Math.max(0, ...lineWidths),
      height: this.children.length * fontSize * LINE_HEIGHT_EM,
    };
  }
}
