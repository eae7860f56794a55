import { useCallback, useState } from 'react';
import { findRecord } from '../../db/recordTables';
import { listLoads } from '../../db/repositories/loadRepository';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { PickerField } from '../fields/PickerField';
import { OptionSheet } from '../fields/SelectField';
import { useRecordLabels } from './useRecordLabels';

const MAX_LISTED_LOADS = 40;

interface LoadChoiceProps {
  value: string | null;
  onChange: (loadId: string | null) => void;
}

export function LoadSheet({ title, ...props }: LoadChoiceProps & { title: string; onClose: () => void }) {
  const { t } = useLocale();
  const { getLoadTitle, describeRoute } = useRecordLabels();
  const [searchText, setSearchText] = useState('');
  const { data: matchingLoads = [] } = useLiveQuery(
    useCallback((db) => listLoads(db, { searchText, limit: MAX_LISTED_LOADS }), [searchText]),
  );
  const options = matchingLoads.map((load) => ({
    value: load.id,
    label: getLoadTitle(load),
    hint: describeRoute(load),
  }));
  return (
    <OptionSheet
      label={title}
      options={[{ value: null, label: t('loads.none') }, ...options]}
      search={{ value: searchText, onChange: setSearchText }}
      {...props}
    />
  );
}

export function LoadField({ value, onChange }: LoadChoiceProps) {
  const { t } = useLocale();
  const { getLoadTitle } = useRecordLabels();
  const { data: load } = useLiveQuery(useCallback((db) => findRecord(db, 'load', value), [value]));
  return (
    <PickerField
      label={t('loads.untitled')}
      icon="cube-outline"
      valueText={load ? getLoadTitle(load) : t('loads.none')}
      isPlaceholder={!load}
      renderPicker={(closePicker) => (
        <LoadSheet title={t('loads.untitled')} value={value} onChange={onChange} onClose={closePicker} />
      )}
    />
  );
}
