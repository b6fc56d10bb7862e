import { TIER_LIMITS } from '@anime/contract';
import {
  addByScore,
  addItems,
  allItems,
  animeItem,
  mapZones,
  MAX_ITEMS,
  MAX_TIERS,
  moveItem,
  TIER_SUBJECTS,
  type TierItem,
} from '@anime/domain/tier-lists';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { messageOf } from '../../../api';
import {
  Button,
  Chip,
  Column,
  GUTTER,
  Notice,
  openChoice,
  openSheet,
  optionsOf,
  Row,
  Section,
  showToast,
  Text,
  TextField,
} from '../../../ui';
import { useEntries } from '../../list';
import { uploadImage } from '../../media';
import { CELL_GAP, TierCell, TierRow } from '../../tier-lists';
import { askTierName, openTierMenu } from '../menus';
import { useDrag } from '../use-drag';
import type { Sketching } from '../use-sketch';
import { AddSheet } from './add-sheet';
import { SelectionBar } from './selection-bar';
import { ZoneItems } from './zone-items';

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { padding: GUTTER, paddingTop: 0, paddingBottom: 88, gap: 8 },
  ghost: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});

export function BoardEditor({ sketching, footer }: { sketching: Sketching; footer: ReactNode }): ReactElement {
  const { sketch, change, setTitle, autosave } = sketching;
  const [selected, setSelected] = useState<string | null>(null);
  const [failed, setFailed] = useState<{ item: TierItem; image: Blob; message: string }[]>([]);
  const [entries, selectedItem] = [useEntries(), allItems(sketch).find(({ key }) => key === selected)];
  const onSelect = useCallback((key: string) => setSelected((current) => (current === key ? null : key)), []);
  const [drag, dragged] = useDrag(({ key }, zone, index) => {
    const from = (zone === 'tray' ? sketch.tray : (sketch.tiers[zone]?.items ?? [])).findIndex(
      (item) => item.key === key,
    );
    change((board) => moveItem(board, key, zone, from !== -1 && from < index ? index - 1 : index));
  });
  const cells = { drag, onSelect, selected, dragged: dragged?.key };

  /** The item is on the board as text meanwhile, and stays so if the upload fails. */
  async function attach(item: TierItem, image: Blob): Promise<void> {
    setFailed((all) => all.filter((each) => each.item !== item));
    await uploadImage(image).then(
      (imageUrl) =>
        change((board) =>
          mapZones(board, (items) => items.map((each) => (each.key === item.key ? { ...each, imageUrl } : each))),
        ),
      (error) => setFailed((all) => [...all, { item, image, message: messageOf(error) }]),
    );
  }

  function add(items: TierItem[], image?: Blob | null): void {
    change((board) => {
      if (allItems(board).length + items.length > MAX_ITEMS)
        showToast(`Uma tier list tem no máximo ${MAX_ITEMS} itens.`);
      return addItems(board, items);
    });
    if (image && items[0]) void attach(items[0], image);
  }

  function fillByScores(): void {
    const rated = entries.filter(({ entry, inCatalog }) => entry.score && inCatalog && !entry.private);
    if (rated.length === 0)
      return showToast('Dê nota a alguns animes da sua lista primeiro. Os privados ficam de fora.');
    change((board) =>
      addByScore(
        board,
        rated.map(({ animeId, anime, entry }) => ({ item: animeItem(animeId, anime), score: entry.score ?? 0 })),
      ),
    );
  }

  return (
    <>
      <View {...drag.frameProps} collapsable={false} style={styles.frame}>
        <ScrollView
          {...drag.scrollProps}
          scrollEventThrottle={16}
          scrollEnabled={!dragged || Platform.OS === 'web'}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <TextField
            hidesLabel
            label="Título da tier list"
            placeholder="Título da tier list"
            limit={sketch.title.length > 100 ? TIER_LIMITS.title : undefined}
            value={sketch.title}
            onChangeText={setTitle}
          />
          <Row>
            <Chip
              label={TIER_SUBJECTS[sketch.subject]}
              aria-label={`Assunto: ${TIER_SUBJECTS[sketch.subject]}`}
              onPress={() =>
                openChoice({
                  label: 'Assunto',
                  options: optionsOf(TIER_SUBJECTS),
                  value: sketch.subject,
                  onChange: (subject) => change(() => ({ subject })),
                })
              }
            />
            <Column fill>
              <Text
                variant="caption"
                tone="muted"
              >{`${autosave.status}. Segure e arraste, ou toque no item e depois na faixa.`}</Text>
            </Column>
          </Row>
          {failed.map(({ item, image, message }) => (
            <Notice
              key={item.key}
              message={`${item.label} ficou sem foto. ${message}`}
              action={{ label: 'Tentar de novo', onPress: () => attach(item, image) }}
            />
          ))}
          <Column gap={CELL_GAP}>
            {sketch.tiers.map(({ label, items }, zone) => (
              <TierRow
                key={zone}
                position={zone}
                label={label}
                onPressLabel={() =>
                  selectedItem
                    ? [change((board) => moveItem(board, selectedItem.key, zone)), setSelected(null)]
                    : openTierMenu(sketching, zone)
                }
              >
                <ZoneItems zone={zone} items={items} {...cells} />
              </TierRow>
            ))}
          </Column>
          {sketch.tiers.length < MAX_TIERS && (
            <Button
              kind="link"
              label="Nova faixa"
              onPress={() =>
                askTierName('', (label) => change(({ tiers }) => ({ tiers: [...tiers, { label, items: [] }] })))
              }
            />
          )}
          <Section title="Sem faixa" action={{ label: 'Gerar pelas minhas notas', onPress: fillByScores }}>
            <Button
              kind="soft"
              icon={Plus}
              label="Adicionar itens"
              onPress={() => openSheet((close) => <AddSheet subject={sketch.subject} onAdd={add} close={close} />)}
            />
            <View role="group" aria-label="Sem faixa">
              <ZoneItems zone="tray" items={sketch.tray} {...cells} />
            </View>
          </Section>
          {footer}
        </ScrollView>
        {dragged && (
          <Animated.View
            aria-hidden
            testID="dragged"
            style={[styles.ghost, { transform: drag.position.getTranslateTransform() }]}
          >
            <TierCell item={dragged} />
          </Animated.View>
        )}
      </View>
      {selectedItem && (
        <SelectionBar
          board={sketch}
          item={selectedItem}
          onChange={(board) => change(() => board)}
          onDone={() => setSelected(null)}
        />
      )}
    </>
  );
}
