import { getInitials } from '@tune-tracker/mobile/components/avatar.tsx';
import { IRISH_TABLE } from '@tune-tracker/mobile/i18n/irish-table.ts';
import type { TestInstance } from 'test-renderer';
import { listStrings } from '../../../dev/strings/list-strings.ts';

const NOTE_NAMES = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];

/** Omits digits, punctuation and case, which belong to no language. */
function listWords(text: string): string[] {
  return text.toLowerCase().match(/\p{L}+/gu) ?? [];
}

function normalizePhrase(text: string): string {
  return listWords(text).join(' ');
}

/** Each Irish string, split at its placeholders. */
const TABLE_PHRASES = listStrings(IRISH_TABLE)
  .flatMap(([, text]) => text.split(/{{\w+}}/))
  .concat(NOTE_NAMES)
  .map(normalizePhrase);

function isSequenceOfPhrases(text: string, phrases: Set<string>): boolean {
  const words = listWords(text);
  const boundaries = [0];
  for (let endIndex = 1; endIndex <= words.length; endIndex += 1) {
    const endsPhrase = boundaries.some((startIndex) =>
      phrases.has(words.slice(startIndex, endIndex).join(' ')),
    );
    if (endsPhrase) boundaries.push(endIndex);
  }
  return boundaries.includes(words.length);
}

function getLabel({ props }: TestInstance): string | undefined {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function listOwnTexts(element: TestInstance): string[] {
  const { placeholder, accessibilityHint, accessibilityValue } = element.props;
  const valueText = element.props['aria-valuetext'] ?? accessibilityValue?.text;
  return [...element.children, getLabel(element), placeholder, accessibilityHint, valueText].filter(
    (text) => typeof text === 'string',
  );
}

/** A screen reader reads an element's label, or else the text inside it. */
function hasName(node: TestInstance | string): boolean {
  if (typeof node === 'string') return node.trim() !== '';
  if (node.props['aria-hidden']) return false;
  return Boolean(getLabel(node)) || node.children.some(hasName);
}

/** Pressable and the Touchable components set `onClick` on their host view. */
function isPressable({ props }: TestInstance): boolean {
  return props.onClick !== undefined || props.onPress !== undefined;
}

/** Collects the text and the controls of an Irish-language app, and lists the faulty ones. */
export class ScreenAudit {
  readonly #allowedPhrases = new Set(TABLE_PHRASES);
  readonly #texts = new Set<string>();
  readonly #controlViolations = new Set<string>();

  /** Allows user or catalogue data, which is never translated, and its initials in an avatar. */
  allowData = (text: string) => {
    this.#allowedPhrases.add(normalizePhrase(text)).add(normalizePhrase(getInitials(text)));
  };

  /** Includes what a sheet or another screen covers. */
  recordScreen(root: TestInstance) {
    for (const element of root.queryAll(() => true)) {
      for (const text of listOwnTexts(element)) this.#texts.add(text);
      this.#recordControl(element);
    }
  }

  listViolations(): string[] {
    const textViolations = [...this.#texts]
      .filter((text) => !isSequenceOfPhrases(text, this.#allowedPhrases))
      .map((text) => `Text is neither Irish nor data: text=${text}`);
    return [...textViolations, ...this.#controlViolations];
  }

  #recordControl(element: TestInstance) {
    const role = element.props.role ?? element.props.accessibilityRole;
    if (element.type === 'TextInput') {
      if (!getLabel(element)) this.#controlViolations.add('TextInput has no label');
    } else if (isPressable(element)) {
      if (!role) this.#controlViolations.add(`Pressable has no role: label=${getLabel(element)}`);
      if (!hasName(element)) this.#controlViolations.add(`Pressable has no name: role=${role}`);
    }
  }
}
