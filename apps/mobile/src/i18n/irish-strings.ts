type IrishPluralCategory = 'one' | 'two' | 'few' | 'many' | 'other';

type IrishKey<EnglishKey> = EnglishKey extends `${infer Stem}_other`
  ? `${Stem}_${IrishPluralCategory}`
  : EnglishKey;

/** Requires every key of the `English` table, and all five forms of each plural. */
export type IrishStrings<English> = {
  [Key in keyof English as IrishKey<Key>]: English[Key] extends string
    ? string
    : IrishStrings<English[Key]>;
};
