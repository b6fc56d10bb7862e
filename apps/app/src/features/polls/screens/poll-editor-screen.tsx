import { POLL_LIMITS, pollErrors, votingListSchema, type Poll } from '@anime/contract';
import { displayTitle } from '@anime/domain/catalog';
import { rankFor } from '@anime/domain/guild';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { api, goBack, refresh, useIsStaff, useMe, useOnline, useParams } from '../../../api';
import {
  Button,
  Chip,
  FormField,
  IconButton,
  Loaded,
  Notice,
  openSheet,
  optionsOf,
  RadioGroup,
  Row,
  Screen,
  Sheet,
  showToast,
  SubmitButton,
  useApiForm,
} from '../../../ui';
import { AnimePicker } from '../../catalog';
import { usePoll } from '../queries';

const KINDS = {
  community: 'Votação da comunidade',
  thisWeek: 'Enquete desta semana',
  nextWeek: 'Enquete da próxima semana',
};

function PollForm({ poll }: { poll?: Poll }): ReactElement {
  const [[kind, setKind], isStaff, isOnline, me] = [
    useState<keyof typeof KINDS>('community'),
    useIsStaff(),
    useOnline(),
    useMe(),
  ];
  const form = useApiForm(
    votingListSchema,
    { title: poll?.title ?? '', options: poll?.options ?? [{ label: '' }, { label: '' }], days: 14 },
    async (body) => {
      if (poll) await api.editPoll({ params: { id: poll.id }, body });
      else
        await (kind === 'community'
          ? api.createVotingList({ body })
          : api.putWeeklyPoll({ body: { ...body, nextWeek: kind === 'nextWeek' } }));
      void refresh('polls', 'feed');
      showToast(isStaff ? 'Enquete salva' : 'Proposta enviada à equipe');
      goBack();
    },
  );
  const { control } = form;
  const [{ fields, append, remove, update }, { errors }, days] = [
    useFieldArray({ control, name: 'options' }),
    useFormState({ control }),
    useWatch({ control, name: 'days' }),
  ];
  const listError = errors.options?.root?.message ?? errors.options?.message;

  function addOption(option: { label: string; animeId: number }): void {
    const blank = form.getValues('options').findIndex(({ label }) => !label);
    if (blank === -1) append(option);
    else update(blank, option);
  }
  const pickAnime = (): void =>
    openSheet((close) => (
      <Sheet title="Opção do catálogo" onClose={close}>
        <AnimePicker onPick={(anime) => [close(), addOption({ label: displayTitle(anime), animeId: anime.mal_id })]} />
      </Sheet>
    ));

  if (!isStaff && rankFor(me?.xp ?? 0).xp === 0) return <Notice message={pollErrors.rankTooLow.message} />;
  return (
    <>
      {isStaff && !poll && <RadioGroup label="Tipo" options={optionsOf(KINDS)} value={kind} onChange={setKind} />}
      <FormField form={form} name="title" label="Pergunta" limit={POLL_LIMITS.title} />
      {fields.map(({ id }, n) => (
        <FormField
          key={id}
          form={form}
          name={`options.${n}.label`}
          label={`Opção ${n + 1}`}
          trailing={
            fields.length > POLL_LIMITS.minOptions && (
              <IconButton icon={X} tone="muted" label={`Remover a opção ${n + 1}`} onPress={() => remove(n)} />
            )
          }
        />
      ))}
      {listError ? <Notice tone="danger" message={listError} /> : null}
      {fields.length < POLL_LIMITS.maxOptions && (
        <Row wrap>
          <Button kind="secondary" label="Mais uma opção" onPress={() => append({ label: '' })} />
          <Button kind="secondary" label="Do catálogo" onPress={pickAnime} />
        </Row>
      )}
      {kind === 'community' && !poll && (
        <Row wrap>
          {[3, 7, 14, 30].map((value) => (
            <Chip
              key={value}
              label={`${value} dias`}
              selected={value === days}
              onPress={() => form.setValue('days', value)}
            />
          ))}
        </Row>
      )}
      <SubmitButton form={form} label={isStaff ? 'Salvar enquete' : 'Enviar para aprovação'} disabled={!isOnline} />
    </>
  );
}

function ExistingPoll({ id }: { id: string }): ReactElement {
  return <Loaded query={usePoll(id)}>{(poll) => <PollForm poll={poll} />}</Loaded>;
}

export function PollEditorScreen(): ReactElement {
  const { id } = useParams<'PollEditor'>();
  return (
    <Screen title={id && 'Editar enquete'} width="form">
      {id ? <ExistingPoll id={id} /> : <PollForm />}
    </Screen>
  );
}
