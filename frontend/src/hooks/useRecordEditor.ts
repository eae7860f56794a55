import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useForm, useWatch, type DefaultValues, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { editorDraftValue, type EditorDraft } from '../db/accountValues';
import type { Executor } from '../db/database';
import { deleteWithAttachments, type Attachment } from '../db/repositories/documentRepository';
import { useAccount } from './useApp';
import { useDraftPersistence } from './useDraftPersistence';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

type EditorValues = FieldValues & { attachments: Attachment[] };

export interface EditorSource<Values> {
  type: EditorDraft['type'];
  /** `null` for a new record. */
  recordId: string | null;
  savedValues: Values;
  /** Input that was unsaved when the app was killed. */
  draftValues: Values | null;
}

export async function readEditorSource<Values extends EditorValues>(
  db: Executor,
  type: EditorDraft['type'],
  recordId: string | null,
  savedValues: Values,
): Promise<EditorSource<Values>> {
  const draft = await editorDraftValue.read(db);
  const isOwnDraft = draft?.type === type && draft.recordId === recordId;
  return { type, recordId, savedValues, draftValues: isOwnDraft ? { ...savedValues, ...draft.values } : null };
}

/** What the load and expense editors share: the form, its draft, the question before leaving, and deletion. */
export function useRecordEditor<Values extends EditorValues, Output extends FieldValues>(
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
