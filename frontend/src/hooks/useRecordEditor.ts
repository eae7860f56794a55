import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useForm, useWatch, type DefaultValues, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { deleteWithAttachments } from '../db/repositories/documentRepository';
import type { EditorSource, EditorValues } from '../db/repositories/draftRepository';
import { useAccount } from './useApp';
import { useDraftPersistence } from './useDraftPersistence';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/** What the load and expense editors share: the form, its draft, the question before leaving, and deletion. */
export function useRecordEditor<Values extends EditorValues & FieldValues, Output extends FieldValues>(
  { type, recordId, savedValues, draftValues }: EditorSource<Values>,
  schema: z.ZodType<Output, Values>,
) {
  const { device, database, records } = useAccount();
  // Chosen once, so that saving twice can never create two records.
  const [id] = useState(() => recordId ?? device.createUuid());
  const form = useForm<Values, unknown, Output>({
    defaultValues: (draftValues ?? savedValues) as DefaultValues<Values>,
    resolver: zodResolver(schema),
  });
  const values = useWatch({ control: form.control }) as Values;
  const hasChanges = !isEqual(values, savedValues);

  return {
    id,
    form,
    values,
    hasChanges,
    leaveScreen: useUnsavedChangesGuard(hasChanges),
    saveDraft: useDraftPersistence(() => ({ type, recordId, values: form.getValues() }), hasChanges),
    deleteRecord: () => database.write((db) => deleteWithAttachments(db, records, { parentType: type, parentId: id })),
  };
}
