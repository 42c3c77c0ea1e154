const PROFILE_LINK = /\/members\/(\d+)/i;

/** Reduces a pasted profile link to its digits. Other text is kept, for the form to validate. */
export function extractMemberId(text: string): string {
  return PROFILE_LINK.exec(text)?.[1] ?? text.trim();
}
