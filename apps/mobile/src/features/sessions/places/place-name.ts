import type { Language } from '@tune-tracker/core/api/accounts.ts';
import type { Place } from '@tune-tracker/core/api/places.ts';

export function getPlaceName({ name, irishName }: Place, language: Language): string {
  return language === 'ga' ? (irishName ?? name) : name;
}
