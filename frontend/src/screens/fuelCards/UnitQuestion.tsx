import { xor } from 'es-toolkit';
import { useState } from 'react';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { RowGroupSlice } from '../../components/layout/Card';
import { RecordList } from '../../components/layout/RecordList';
import { Footer } from '../../components/layout/Screen';
import { useLocale } from '../../hooks/useLocale';

interface UnitQuestionProps {
  /** `null` stands for rows without a unit. */
  units: (string | null)[];
  onAnswer: (ownUnits: (string | null)[]) => void;
}

export function UnitQuestion({ units, onAnswer }: UnitQuestionProps) {
  const { t } = useLocale();
  const [ownUnits, setOwnUnits] = useState<typeof units>([]);
  return (
    <>
      <RecordList
        data={units.map((unit) => ({ id: unit ?? '', unit }))}
        ListHeaderComponent={<Banner tone="info" message={t('fuelCards.unitQuestion')} />}
        renderItem={({ item: { unit }, index }) => (
          <RowGroupSlice index={index} rowCount={units.length}>
            <SwitchRow
              title={unit === null ? t('fuelCards.noUnit') : t('common.unitNumbered', { number: unit })}
              value={ownUnits.includes(unit)}
              onChange={() => setOwnUnits(xor(ownUnits, [unit]))}
            />
          </RowGroupSlice>
        )}
      />
      <Footer>
        <Button
          isLarge
          grows
          label={t('common.continue')}
          isDisabled={ownUnits.length === 0}
          onPress={() => onAnswer(ownUnits)}
        />
      </Footer>
    </>
  );
}
