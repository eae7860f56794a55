// Hermes has no Intl.PluralRules, without which Russian plurals would fall back to English.
import 'intl-pluralrules';
import { JURISDICTION_NAMES } from '@hubmile/core/jurisdictions/names';
import { createInstance, type i18n as I18n } from 'i18next';
import { getFormatters } from './formatters';
import en from './locales/en.json' with { type: 'json' };
import es from './locales/es.json' with { type: 'json' };
import ru from './locales/ru.json' with { type: 'json' };

const RESOURCES = {
  en: { translation: { ...en, jurisdictions: JURISDICTION_NAMES } },
  es: { translation: es },
  ru: { translation: ru },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: RESOURCES,
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    returnEmptyString: false,
    // React renders strings as text, so HTML escaping would only garble them.
    interpolation: { escapeValue: false },
  });
  // The built-in format would group Spanish numbers as in Spain, not as in the US.
  i18n.services.formatter?.add('number', (value: number, language = 'en') =>
    getFormatters(language).formatNumber(value),
  );
  return i18n;
}
