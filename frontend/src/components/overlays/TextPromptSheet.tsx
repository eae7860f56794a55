import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField, type TextFieldProps } from '../fields/TextField';
import { FormSheet } from './FormSheet';

interface TextPromptSheetProps {
  title: string;
  field: TextFieldProps;
  /** Validates and normalizes the text. */
  schema: z.ZodType<string, string>;
  initialText?: string;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** A sheet that asks for one piece of text. It stays open, with the text, when `onSubmit` fails. */
export function TextPromptSheet({ field, schema, initialText = '', onSubmit, ...sheetProps }: TextPromptSheetProps) {
  const { control, handleSubmit } = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: schema })),
  });
  const submitText = handleSubmit(async ({ text }) => {
    await onSubmit(text);
    sheetProps.onClose();
  });

  return (
    <FormSheet {...sheetProps} onSubmit={submitText}>
      <FormTextField control={control} name="text" autoFocus {...field} />
    </FormSheet>
  );
}
