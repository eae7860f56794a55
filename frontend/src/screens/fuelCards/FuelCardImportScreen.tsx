import { FuelCardFileError } from '@hubmile/core/fuelCards/errors';
import type { ColumnMapping } from '@hubmile/core/fuelCards/layouts';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { Screen, ScrollBody, Toolbar } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { getColumnMappingValue } from '../../db/accountValues';
import { useAccount } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { pickFuelCardFile, type FuelCardFile } from '../../services/files/fuelCardImport';
import { ColumnMatcher } from './ColumnMatcher';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportPreview } from './ImportPreview';
import { getNextStep, selectUnits, type ImportStep } from './importSteps';
import { UnitQuestion } from './UnitQuestion';

export function FuelCardImportScreen() {
  const { t } = useLocale();
  const account = useAccount();
  const [step, setStep] = useState<ImportStep | null>(null);
  const [fileError, setFileError] = useState<FuelCardFileError | null>(null);

  async function advanceStep(computeStep: () => Promise<ImportStep | null> | ImportStep): Promise<void> {
    try {
      setStep(await computeStep());
      setFileError(null);
    } catch (error) {
      if (!(error instanceof FuelCardFileError)) throw error;
      setFileError(error);
    }
  }

  const chooseFile = () =>
    advanceStep(async () => {
      const file = await pickFuelCardFile(account);
      return file && getNextStep(file);
    });

  const saveMapping = (file: FuelCardFile, mapping: ColumnMapping) =>
    advanceStep(async () => {
      const nextStep = getNextStep({ ...file, rememberedMapping: mapping });
      await account.database.write((db) => getColumnMappingValue(file.table.signature).write(db, mapping));
      return nextStep;
    });

  function renderStep(current: ImportStep): ReactElement {
    const { file } = current;
    switch (current.kind) {
      case 'columns':
        return (
          <ColumnMatcher
            table={file.table}
            mapping={file.rememberedMapping}
            onSubmit={(mapping) => saveMapping(file, mapping)}
          />
        );
      case 'dateOrder':
        return (
          <DateOrderQuestion
            example={current.example}
            onAnswer={(order) => advanceStep(() => getNextStep(file, order))}
          />
        );
      case 'units':
        return (
          <UnitQuestion
            units={current.units}
            onAnswer={(units) => setStep({ file, kind: 'preview', statement: selectUnits(current.statement, units) })}
          />
        );
      case 'preview':
        return (
          <ImportPreview
            statement={current.statement}
            onEditMapping={file.table.knownLayout ? undefined : () => setStep({ file, kind: 'columns' })}
          />
        );
    }
  }

  return (
    <Screen title={t('fuelCards.title')} hint={step?.file.name}>
      {fileError && (
        <Toolbar>
          <Banner tone="danger" message={t(`fuelCards.fileErrors.${fileError.code}`, { value: fileError.value })} />
        </Toolbar>
      )}
      {step ? (
        renderStep(step)
      ) : (
        <ScrollBody>
          <EmptyState
            icon="card-outline"
            title={t('fuelCards.introTitle')}
            hint={t('fuelCards.introHint')}
            action={{ icon: 'folder-open-outline', label: t('documents.choose'), onPress: chooseFile }}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
