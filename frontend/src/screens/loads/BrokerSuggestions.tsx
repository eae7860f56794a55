import { Chips } from '../../components/fields/Chips';
import { listBrokers } from '../../db/repositories/loadRepository';
import { useSnapshotQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { matchesSearch } from '../../utils/searchText';

const MAX_SUGGESTIONS = 5;

export function BrokerSuggestions({ typedText, onSelect }: { typedText: string; onSelect: (broker: string) => void }) {
  const { t } = useLocale();
  const { data: brokers = [] } = useSnapshotQuery(listBrokers);
  const suggestions = brokers.filter((broker) => matchesSearch(broker, typedText)).slice(0, MAX_SUGGESTIONS);
  if (suggestions.length === 0 || brokers.includes(typedText)) return null;
  return (
    <Chips
      label={t('loads.recentBrokers')}
      options={suggestions.map((broker) => ({ value: broker, label: broker }))}
      value={undefined}
      onChange={onSelect}
    />
  );
}
