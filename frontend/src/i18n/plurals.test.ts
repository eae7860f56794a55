import { expect, it } from 'vitest';

it('forms Russian plurals without Intl.PluralRules, as on Hermes', async () => {
  delete Intl.PluralRules;
  const module = await import('./createI18n');
  const t = module.createI18n().getFixedT('ru');
  expect([1, 2, 5, 11, 21].map((count) => t('loads.count', { count }))).toEqual([
    '1 груз',
    '2 груза',
    '5 грузов',
    '11 грузов',
    '21 груз',
  ]);
});
