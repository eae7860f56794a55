import { useLocale } from '../../hooks/useLocale';
import { EmptyState } from './EmptyState';

export function NoMatches() {
  const { t } = useLocale();
  return <EmptyState icon="search-outline" title={t('common.noMatches')} hint={t('common.noMatchesHint')} />;
}
