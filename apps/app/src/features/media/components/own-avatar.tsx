import type { Me } from '@anime/contract';
import type { ReactElement } from 'react';
import { api, messageOf, updateMe } from '../../../api';
import { Avatar, openMenu, showToast, Touchable } from '../../../ui';
import { chooseImage, uploadImage } from '../upload';

async function setAvatar(image: Blob | null): Promise<void> {
  try {
    updateMe(await api.setAvatar({ body: { url: image && (await uploadImage(image)) } }));
  } catch (error) {
    showToast(messageOf(error), { label: 'Tentar de novo', onPress: () => setAvatar(image) });
  }
}

export function OwnAvatar({ me }: { me: Me }): ReactElement {
  const showMenu = (): void =>
    openMenu('Sua foto', [
      { label: 'Escolher foto', onPress: () => chooseImage().then((image) => image && setAvatar(image)) },
      !!me.avatarUrl && { label: 'Remover foto', danger: true, onPress: () => setAvatar(null) },
    ]);
  return (
    <Touchable aria-label="Trocar sua foto" onPress={showMenu}>
      <Avatar name={me.username} url={me.avatarUrl} size={68} />
    </Touchable>
  );
}
