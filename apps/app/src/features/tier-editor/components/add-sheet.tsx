import { TIER_LIMITS } from '@anime/contract';
import { displayTitle } from '@anime/domain/catalog';
import { textSchema } from '@anime/domain/text';
import { itemsOf, type TierItem, type TierSubject } from '@anime/domain/tier-lists';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactElement } from 'react';
import { randomId } from '../../../platform/random-id';
import { Button, Chip, Loaded, optionsOf, Row, Sheet, showToast, TabStrip, Text, TextField } from '../../../ui';
import { AnimePicker, useAnime } from '../../catalog';
import { chooseImage } from '../../media';

const ORIGINS = { catalog: 'Do catálogo', custom: 'Texto ou foto' };

interface AddSheetProps {
  subject: TierSubject;
  onAdd(items: TierItem[], image?: Blob | null): void;
  close(): void;
}

function Offers({ animeId, subject, onAdd }: Omit<AddSheetProps, 'close'> & { animeId: number }): ReactElement {
  const [added, setAdded] = useState<TierItem[]>([]);
  const add = (items: TierItem[]): unknown => [onAdd(items), setAdded([...added, ...items])];
  return (
    <Loaded query={useAnime(animeId)}>
      {(anime) => {
        const items = itemsOf(anime, subject);
        return (
          <>
            <Text bold>{displayTitle(anime)}</Text>
            {items.length === 0 && (
              <Text tone="muted">O catálogo ainda não tem itens deste assunto para ele. Use "Texto ou foto".</Text>
            )}
            <Row wrap style={{ rowGap: 0 }}>
              {items.map((item) => (
                <Chip
                  key={item.key}
                  label={item.label}
                  selected={added.some(({ key }) => key === item.key)}
                  onPress={() => add([item])}
                />
              ))}
            </Row>
            {items.length > 1 && <Button kind="soft" label="Adicionar todos" onPress={() => add(items)} />}
          </>
        );
      }}
    </Loaded>
  );
}

function CustomItem({ onAdd }: Pick<AddSheetProps, 'onAdd'>): ReactElement {
  const [text, setText] = useState('');
  const [image, setImage] = useState<Blob | null>(null);
  const { data: label, error } = textSchema({ max: TIER_LIMITS.itemLabel }).safeParse(text);
  function add(): void {
    if (!label) return;
    showToast(`${label} entrou em "Sem faixa"`);
    onAdd([{ key: randomId(), label }], image);
    setText('');
    setImage(null);
  }
  return (
    <>
      <TextField
        label="Nome do item"
        value={text}
        onChangeText={setText}
        onSubmitEditing={add}
        error={text ? error?.issues[0]?.message : undefined}
      />
      <Button
        kind="secondary"
        icon={ImagePlus}
        label={image ? 'Foto escolhida: trocar' : 'Escolher foto (opcional)'}
        onPress={() => chooseImage().then(setImage)}
      />
      <Button label="Adicionar" disabled={!label} onPress={add} />
    </>
  );
}

export function AddSheet({ subject, onAdd, close }: AddSheetProps): ReactElement {
  const [origin, setOrigin] = useState<keyof typeof ORIGINS>('catalog');
  const [animeId, setAnimeId] = useState<number | null>(null);
  return (
    <Sheet title="Adicionar itens" onClose={close}>
      <TabStrip bleeds label="Origem" options={optionsOf(ORIGINS)} value={origin} onChange={setOrigin} />
      {origin === 'custom' && <CustomItem onAdd={onAdd} />}
      {origin === 'catalog' && animeId === null && <AnimePicker onPick={({ mal_id }) => setAnimeId(mal_id)} />}
      {origin === 'catalog' && animeId !== null && (
        <>
          <Offers animeId={animeId} subject={subject} onAdd={onAdd} />
          <Button kind="secondary" label="Escolher outro anime" onPress={() => setAnimeId(null)} />
        </>
      )}
    </Sheet>
  );
}
