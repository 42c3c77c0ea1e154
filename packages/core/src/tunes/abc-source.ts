/** A setting's notation as the archive stores it: a headerless body with unit note length 1/8. */
export interface AbcSource {
  abc: string;
  /** Tonic followed by the lower-case mode name, such as "Edorian". */
  key: string;
  meter: string;
}

/** Returns `source.abc` behind the header fields that an ABC parser needs. */
export function buildAbcDocument(source: AbcSource): string {
  return `X:1\nM:${source.meter}\nL:1/8\nK:${source.key}\n${source.abc}\n`;
}
