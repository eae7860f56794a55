import { LANGUAGES, type Language } from '@hubmile/core/account/user';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { Chips } from './Chips';

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: language.toUpperCase() }));

export function LanguagePills({ onChange }: { onChange: (language: Language) => Promise<void> }) {
  const { t, language } = useLocale();
  const { runAction } = useAction(onChange);
  return <Chips label={t('settings.language')} options={OPTIONS} value={language} onChange={runAction} />;
}
