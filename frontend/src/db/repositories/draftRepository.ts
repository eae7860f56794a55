import { editorDraftValue, type EditorDraft } from '../accountValues';
import type { Executor } from '../database';
import type { Attachment } from './documentRepository';

export interface EditorValues {
  attachments: Attachment[];
}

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
