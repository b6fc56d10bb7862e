import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { messageOf } from '../api/client';
import { Button } from './button';
import { openSheet } from './dialogs';
import { Sheet } from './sheet';
import { TextField } from './text-field';

interface Prompt {
  title: string;
  label: string;
  hint?: string;
  limit: number;
  initial?: string;
  submit: string;
  /** The sheet stays open, with its text, until this succeeds. */
  onSubmit(text: string): unknown;
}

function PromptSheet({
  title,
  initial = '',
  submit,
  onSubmit,
  close,
  ...field
}: Prompt & { close(): void }): ReactElement {
  const [text, setText] = useState(initial);
  const sending = useMutation({ mutationFn: async () => onSubmit(text), onSuccess: close });
  return (
    <Sheet title={title} onClose={close}>
      <TextField
        autoFocus
        multiline
        {...field}
        value={text}
        onChangeText={setText}
        error={sending.error ? messageOf(sending.error) : undefined}
        style={{ minHeight: 96 }}
      />
      <Button label={submit} disabled={!text.trim()} busy={sending.isPending} onPress={sending.mutate} />
    </Sheet>
  );
}

/** Asks for one piece of text. */
export function openPrompt(prompt: Prompt): void {
  openSheet((close) => <PromptSheet {...prompt} close={close} />);
}
