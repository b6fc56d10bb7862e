import { invalidInput, type Post, type PostOptions } from '@anime/contract';
import type { AnimeSummary } from '@anime/domain/catalog';
import { textSchema } from '@anime/domain/text';
import { useMutation } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Reply from 'lucide-react-native/icons/reply';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { messageOf, navigate, useMe } from '../../../api';
import { Button, Column, IconButton, Notice, openSheet, Row, TextField } from '../../../ui';
import { SpoilerSheet } from './spoiler-sheet';

export type Composed = PostOptions & { body: string };

interface ComposerProps {
  label: string;
  limit: number;
  /** Why nothing can be sent now. */
  blocker: string | null;
  /** One line that Enter sends, instead of several. */
  sendsOnEnter?: boolean;
  about?: AnimeSummary;
  replyTo: Post | null;
  onReplyDone(): void;
  /** The text stays until this resolves. */
  send(post: Composed): Promise<unknown>;
}

export function Composer({
  label,
  limit,
  blocker,
  sendsOnEnter,
  about,
  replyTo,
  onReplyDone,
  send,
}: ComposerProps): ReactElement {
  const [text, setText] = useState('');
  const [spoiler, setSpoiler] = useState<Post['spoiler']>(null);
  const sending = useMutation({
    async mutationFn(typed: string) {
      const { data: body, error } = textSchema({ max: limit, multiline: true }).safeParse(typed);
      if (error) throw invalidInput(error.issues);
      await send({ body, replyTo: replyTo?.id, spoiler });
    },
    onSuccess(_, typed) {
      // Whatever was typed meanwhile is the start of the next one.
      setText((current) => (current.startsWith(typed) ? current.slice(typed.length) : current));
      setSpoiler(null);
      onReplyDone();
    },
  });
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  // Focusing also scrolls the field into view. It waits for the menu to close, which gives its own focus back.
  useEffect(() => {
    const timer = setTimeout(() => replyTo && input.current?.focus(), 100);
    return () => clearTimeout(timer);
  }, [replyTo]);
  const cannotSend = !!blocker || sending.isPending || !text.trim();
  const submit = (): void => void (cannotSend || sending.mutate(text));
  if (!useMe()) return <Button kind="secondary" label="Entre para participar" onPress={() => navigate('SignIn')} />;

  return (
    <Column gap={8}>
      {replyTo && (
        <Notice
          tone="muted"
          icon={Reply}
          message={`Respondendo a ${replyTo.author?.username ?? 'conta excluída'}`}
          action={{ label: 'Cancelar', onPress: onReplyDone }}
        />
      )}
      {spoiler && (
        <Notice
          tone="muted"
          icon={EyeOff}
          message={`Spoiler de ${spoiler.title}, episódio ${spoiler.episode}`}
          action={{ label: 'Tirar', onPress: () => setSpoiler(null) }}
        />
      )}
      <Row align="flex-start">
        <Column fill>
          <TextField
            ref={input}
            hidesLabel
            label={label}
            placeholder={blocker ?? label}
            readOnly={!!blocker}
            multiline={!sendsOnEnter}
            {...(sendsOnEnter && {
              onSubmitEditing: submit,
              submitBehavior: 'submit',
              blurOnSubmit: false,
              enterKeyHint: 'send',
            })}
            value={text}
            onChangeText={setText}
            limit={text.length > limit * 0.8 ? limit : undefined}
            hint={text && blocker ? blocker : undefined}
            error={sending.error ? messageOf(sending.error) : undefined}
          />
        </Column>
        <IconButton
          kind={spoiler ? 'soft' : 'secondary'}
          icon={EyeOff}
          label="Marcar spoiler"
          disabled={!!blocker}
          onPress={() => openSheet((close) => <SpoilerSheet about={about} onTag={setSpoiler} close={close} />)}
          style={{ minHeight: 48 }}
        />
        <IconButton
          kind="soft"
          icon={SendHorizontal}
          label="Enviar"
          disabled={cannotSend}
          onPress={submit}
          style={{ minHeight: 48 }}
        />
      </Row>
    </Column>
  );
}
