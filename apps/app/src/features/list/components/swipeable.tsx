import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { touchAction } from '../../../platform/touch-action';
import { makeStyles, Row, Text } from '../../../ui';

const START_DISTANCE = 12;
const TRIGGER_DISTANCE = 96;

const useStyles = makeStyles((colors) => ({
  front: { backgroundColor: colors.background },
  behind: { paddingHorizontal: 16, borderRadius: 12, backgroundColor: colors.raised },
}));

interface SwipeableProps {
  onMove(): void;
  onRemove(): void;
  children: ReactNode;
}

/** To the right moves the entry, to the left removes it. */
export function Swipeable({ onMove, onRemove, children }: SwipeableProps): ReactElement {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);
  const origin = useRef({ pageX: 0, pageY: 0 });
  const distance = (event: GestureResponderEvent): number => event.nativeEvent.pageX - origin.current.pageX;

  function noteOrigin({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): false {
    origin.current = { pageX, pageY };
    return false;
  }

  function settle(): void {
    Animated.timing(offset, { toValue: 0, duration: 150, useNativeDriver: Platform.OS !== 'web' }).start(() =>
      setSwiping(false),
    );
  }

  function release(event: GestureResponderEvent): void {
    settle();
    if (Math.abs(distance(event)) >= TRIGGER_DISTANCE) (distance(event) > 0 ? onMove : onRemove)();
  }

  return (
    <View
      {...touchAction('pan-y')}
      onStartShouldSetResponderCapture={noteOrigin}
      onMoveShouldSetResponderCapture={(event) =>
        Math.abs(distance(event)) >
        Math.max(START_DISTANCE, 2 * Math.abs(event.nativeEvent.pageY - origin.current.pageY))
      }
      onResponderGrant={() => setSwiping(true)}
      onResponderMove={(event) => offset.setValue(distance(event))}
      onResponderRelease={release}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={settle}
    >
      {isSwiping && (
        <Row aria-hidden justify="space-between" style={[StyleSheet.absoluteFill, styles.behind]}>
          <Text bold tone="accent">
            Mover
          </Text>
          <Text bold tone="danger">
            Remover
          </Text>
        </Row>
      )}
      <Animated.View
        style={[styles.front, { transform: [{ translateX: offset }], pointerEvents: isSwiping ? 'none' : 'auto' }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}
