import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from './button';
import { RadioGroup, type RadioGroupProps } from './choices';
import type { Glyph } from './icon';
import type { Action } from './layout';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { Text } from './text';

const useDialog = create<{ dialog: ReactNode; serial: number }>(() => ({ dialog: null, serial: 0 }));

/** Shows a `Sheet` from anywhere, in place of any that was opened this way. It sits outside every screen. */
export function openSheet(render: (close: () => void) => ReactNode): void {
  const serial = useDialog.getState().serial + 1;
  const close = (): void => useDialog.setState((current) => (current.serial === serial ? { dialog: null } : current));
  useDialog.setState({ dialog: render(close), serial });
}

export function DialogHost(): ReactElement {
  const { dialog, serial } = useDialog();
  return <Fragment key={serial}>{dialog}</Fragment>;
}

export interface MenuItem extends Action {
  icon?: Glyph;
  danger?: boolean;
}

/** False items are left out, so that conditions can stand in the list. */
export function openMenu(title: string, items: (MenuItem | false | null | undefined)[]): void {
  openSheet((close) => (
    <Sheet title={title} onClose={close}>
      <View>
        {items
          .filter((item) => !!item)
          .map(({ label, icon, danger, onPress }) => (
            <ListRow
              key={label}
              label={label}
              icon={icon}
              tone={danger ? 'danger' : undefined}
              trailing={null}
              onPress={() => [close(), onPress()]}
            />
          ))}
      </View>
    </Sheet>
  ));
}

export function openChoice<Value>({ onChange, ...group }: RadioGroupProps<Value>): void {
  openSheet((close) => (
    <Sheet title={group.label} onClose={close}>
      <RadioGroup {...group} onChange={(value) => [close(), onChange(value)]} />
    </Sheet>
  ));
}

/** Asks before something that cannot be undone. */
export function openConfirmation({ title, message, action }: { title: string; message: string; action: Action }): void {
  openSheet((close) => (
    <Sheet title={title} onClose={close}>
      <Text>{message}</Text>
      <Button kind="danger" label={action.label} onPress={() => [close(), action.onPress()]} />
      <Button kind="secondary" label="Cancelar" onPress={close} />
    </Sheet>
  ));
}
