import type { Language } from '@hubmile/core/account/user';
import { createI18n } from '../../../frontend/src/i18n/createI18n';
import { inspectScreen } from './inspectScreen';
import type { Phone } from './phone';

/** Navigates by translation key, so that one script visits the screens in every language. */
export async function createTour(phone: Phone, language: Language) {
  const t = createI18n().getFixedT(language);
  const matchStart = (key: string) => new RegExp(`^\\P{L}*${t(key).replace(/[?()]/g, '\\$&')}`, 'u');
  await phone.setSimulatorOption('Phone-sized', false);

  const tour = {
    t,
    inspectView: (name: string) => inspectScreen(phone.view, name, language),

    async tapKeys(...keys: string[]) {
      for (const key of keys) await phone.tapButton(matchStart(key));
    },

    async visitTab(area: string, name: string) {
      await phone.openTab(t(`${area}.title`));
      await tour.inspectView(name);
    },

    /** Opens a screen or a dialog, inspects it, and leaves through the button with `exitKey`. */
    async visitView(key: string, name: string, exitKey: string | null = 'common.back') {
      await tour.tapKeys(key);
      await tour.inspectView(name);
      if (exitKey) await tour.tapKeys(exitKey);
    },
  };
  return tour;
}
