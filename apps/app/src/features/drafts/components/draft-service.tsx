import { useEffect } from 'react';
import { useOnline, useOpenStore, useSocketEvent } from '../../../api';
import { openDrafts, sendDrafts, useDrafts } from '../state';

export function DraftService(): null {
  const [opened, table, isOnline] = [
    useOpenStore((state) => state.opened),
    useDrafts((state) => state.table),
    useOnline(),
  ];
  useEffect(() => void (opened && openDrafts(opened).catch(() => {})), [opened]);
  useEffect(() => void (table && isOnline && sendDrafts()), [table, isOnline]);
  useSocketEvent('ready', sendDrafts);
  return null;
}
