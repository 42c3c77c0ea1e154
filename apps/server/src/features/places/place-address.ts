import { ADDRESS_MAX_LENGTH } from '@tune-tracker/core/api/places.ts';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** `countryCode` is ISO 3166-1 alpha-2. */
export function getCountryName(countryCode: string): string | undefined {
  return countryNames.of(countryCode.toUpperCase());
}

/** Joins the distinct, non-empty parts. Returns null when there is none. */
export function formatAddress(parts: (string | undefined)[]): string | null {
  const address = [...new Set(parts)].filter(Boolean).join(', ');
  return address === '' ? null : address.slice(0, ADDRESS_MAX_LENGTH);
}
