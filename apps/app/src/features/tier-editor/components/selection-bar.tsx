import { moveItem, removeItem, type Board, type TierItem, type Zone } from '@anime/domain/tier-lists';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button, Card, Column, IconButton, Row, Text } from '../../../ui';

interface SelectionBarProps {
  board: Board;
  item: TierItem;
  onChange(board: Board): void;
  onDone(): void;
}

/** Everything that a drag does, by taps or keys. */
export function SelectionBar({ board, item: { key, label }, onChange, onDone }: SelectionBarProps): ReactElement {
  const zones: { zone: Zone; label: string; items: TierItem[] }[] = [
    ...board.tiers.map((tier, zone) => ({ ...tier, zone })),
    { zone: 'tray', label: 'Sem faixa', items: board.tray },
  ];
  const home = zones.find(({ items }) => items.some((item) => item.key === key));
  const index = home?.items.findIndex((item) => item.key === key) ?? 0;
  const shift = (step: number): void => onChange(moveItem(board, key, home?.zone ?? 'tray', index + step));
  return (
    <Card style={{ margin: 8 }}>
      <Row gap={0}>
        <Column fill>
          <Text bold numberOfLines={1}>
            {label}
          </Text>
        </Column>
        <IconButton icon={ChevronLeft} label="Uma posição antes" disabled={index === 0} onPress={() => shift(-1)} />
        <IconButton
          icon={ChevronRight}
          label="Uma posição depois"
          disabled={index + 1 === home?.items.length}
          onPress={() => shift(1)}
        />
        <IconButton icon={Trash} tone="danger" label="Remover item" onPress={() => onChange(removeItem(board, key))} />
        <IconButton icon={X} label="Soltar item" onPress={onDone} />
      </Row>
      <Row wrap gap={4}>
        {zones.map(({ zone, label: name }) => (
          <Button
            key={zone}
            kind="secondary"
            label={name}
            aria-label={`Mover para ${name}`}
            onPress={() => [onChange(moveItem(board, key, zone)), onDone()]}
          />
        ))}
      </Row>
    </Card>
  );
}
