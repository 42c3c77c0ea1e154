import { languageSchema, type Language } from '@tune-tracker/core/api/accounts.ts';
import { useLocales } from 'expo-localization';
import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { usePreferences } from '../preferences/preferences-context.tsx';
import { createLocalization, type Localization } from './localization.ts';

const LocalizationContext = createContext(createLocalization('en'));

/** The first of the phone's preferred languages that the app has. */
function useSystemLanguage(): Language {
  const languages = useLocales().map(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data,
  );
  return languages.find((language) => language !== undefined) ?? 'en';
}

export function LocalizationProvider({ children }: PropsWithChildren): ReactElement {
  const { locale } = usePreferences().preferences;
  const systemLanguage = useSystemLanguage();
  const language = locale === 'system' ? systemLanguage : locale;
  const localization = useMemo(() => createLocalization(language), [language]);
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

export function useLocalization(): Localization {
  return use(LocalizationContext);
}
