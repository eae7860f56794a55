import { JURISDICTION_NAMES } from '@hubmile/core/jurisdictions/names';
import { flattenObject, mapValues } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';
import { createI18n } from './createI18n';
import en from './locales/en.json';
import es from './locales/es.json';
import ru from './locales/ru.json';

const listPlaceholders = (text) => [...(text ?? '{{missing}}').matchAll(/\{\{(\w+)/g)].map(([, name]) => name).sort();

it.each([
  ['ru', ru],
  ['es', es],
])('has every English string in %s, with the same placeholders', (_language, translations) => {
  const english = flattenObject({ ...en, jurisdictions: JURISDICTION_NAMES });
  const translated = flattenObject(translations);
  expect(mapValues(english, (_text, key) => listPlaceholders(translated[key]))).toEqual(
    mapValues(english, listPlaceholders),
  );
});

it('falls back to English for a string that is missing', () => {
  const original = es.loads.emptyTitle;
  delete es.loads.emptyTitle;
  onTestFinished(() => void Object.assign(es.loads, { emptyTitle: original }));

  const t = createI18n().getFixedT('es');
  expect([t('loads.title'), t('loads.emptyTitle')]).toEqual(['Cargas', 'No loads yet']);
});

it("leaves a user's text as it is", () => {
  expect(createI18n().t('loads.numbered', { number: '<b> $t(loads.title) {{number}} $&' })).toBe(
    'Load <b> $t(loads.title) {{number}} $&',
  );
});

it('groups a Spanish count as in the US', () => {
  expect(createI18n().t('loads.count', { lng: 'es', count: 12_000 })).toBe('12,000 cargas');
});
