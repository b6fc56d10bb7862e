import { commonErrors, MAX_MESSAGE_LENGTH, type ChatMessage, type Post } from '@anime/contract';
import type { FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useOnline, useSocketReady } from '../../../api';
import { Button, Column, formatDay, formatTime, GUTTER, localDate, PagedList, Text, useNow } from '../../../ui';
import { Composer, PostView } from '../../posts';
import { useMessages, useSendMessage } from '../queries';

const NEAR_END = 160;
const FOLLOW_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const styles = StyleSheet.create({
  list: { paddingBottom: 8 },
  day: { paddingVertical: 8 },
  jump: { position: 'absolute', bottom: 8, alignSelf: 'center' },
  composer: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});

export function ChatScreen(): ReactElement {
  const [pages, send, isReady, isOnline, now] = [
    useMessages(),
    useSendMessage(),
    useSocketReady(),
    useOnline(),
    useNow(),
  ];
  const [replyTo, setReplyTo] = useState<Post | null>(null);
  /** The newest message at the moment when the reader scrolled away from the end. */
  const [leftAt, setLeftAt] = useState<number | null>(null);
  const list = useRef<FlashListRef<ChatMessage>>(null);
  const { items, query } = pages;
  const newest = items.at(-1)?.seq ?? 0;
  const jump = (): void => list.current?.scrollToEnd({ animated: false });

  function notePosition({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const isAtEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END;
    setLeftAt((previous) => (isAtEnd ? null : (previous ?? newest)));
  }

  function renderMessage({ item, index }: { item: ChatMessage; index: number }): ReactElement {
    const opensDay = localDate(item.createdAt) !== localDate(items[index - 1]?.createdAt ?? 0);
    return (
      <>
        {opensDay && (
          <Text variant="caption" tone="muted" centered style={styles.day}>
            {formatDay(item.createdAt, now).replace(/^./, (first) => first.toUpperCase())}
          </Text>
        )}
        <PostView post={item} targetType="chat" when={formatTime(item.createdAt)} onReply={setReplyTo} />
      </>
    );
  }

  return (
    <>
      <Column fill>
        <PagedList
          key={String(items.length > 0)}
          ref={list}
          pages={pages}
          keyExtractor={({ id }) => id}
          renderItem={renderMessage}
          maintainVisibleContentPosition={items.length > 0 ? FOLLOW_END : { disabled: true }}
          onEndReached={undefined}
          onStartReached={() => query.hasNextPage && !query.isFetching && !query.isError && void query.fetchNextPage()}
          onScroll={({ nativeEvent }) => notePosition(nativeEvent)}
          contentContainerStyle={styles.list}
          empty={{ icon: MessagesSquare, title: 'Ninguém falou ainda', message: 'Conte o que você anda assistindo.' }}
        />
        {leftAt !== null && newest > leftAt && (
          <Button icon={ArrowDown} label="Novas mensagens" onPress={jump} style={styles.jump} />
        )}
      </Column>
      <View style={styles.composer}>
        <Composer
          sendsOnEnter
          label="Escreva uma mensagem"
          limit={MAX_MESSAGE_LENGTH}
          blocker={isReady ? null : isOnline ? 'Conectando…' : commonErrors.offline.message}
          replyTo={replyTo}
          onReplyDone={() => setReplyTo(null)}
          send={(post) => send(post).then(jump)}
        />
      </View>
    </>
  );
}
