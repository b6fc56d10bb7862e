import { commonErrors } from '@anime/contract';
import { formatCount } from '@anime/domain/text';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useOnline } from '../../../api';
import { Notice } from '../../../ui';
import { useList } from '../state';

/** Under every title bar: why edits are waiting, and any that the server refused. */
export function SyncBanner(): ReactElement {
  const isOnline = useOnline();
  const trouble = useList((state) => (isOnline ? state.trouble : commonErrors.offline.message));
  const unsent = useList((state) => (trouble ? state.unsent : 0));
  const rejection = useList((state) => state.rejections.join(' '));
  const waiting =
    unsent > 0 && formatCount(unsent, 'alteração será enviada depois', 'alterações serão enviadas depois');
  const dismiss = { label: 'Entendi', onPress: () => useList.getState().list?.dismissRejections() };
  return (
    <>
      {trouble ? <Notice banner icon={CloudOff} message={[trouble, waiting].filter(Boolean).join(' · ')} /> : null}
      {rejection ? (
        <Notice banner tone="danger" message={`Não foi possível salvar. ${rejection}`} action={dismiss} />
      ) : null}
    </>
  );
}
