import { useRef, useState } from 'react';
import { ActivityIndicator, type GestureResponderEvent, View } from 'react-native';
import { useTranslate } from '@/platform/language';
import { useColors } from './theme';
import type { Pull } from './use-pull-to-refresh';
import { words } from './words';

const openHeight = 48;
/** The list moves by this share of the finger's travel. */
const resistance = 0.5;

const heightOf = ({ nativeEvent }: GestureResponderEvent): number => nativeEvent.touches[0]?.pageY ?? 0;

/** React Native's own control does nothing on the web. */
export function usePullToRefresh(onRefresh: () => void, refreshing: boolean): Pull {
  const t = useTranslate();
  const { muted } = useColors();
  const atTop = useRef(true);
  const start = useRef<number>(undefined);
  const [pulled, setPulled] = useState(0);
  const height = refreshing ? openHeight : pulled;

  function release(): void {
    start.current = undefined;
    setPulled(0);
  }

  return {
    list: {
      onScroll({ nativeEvent }) {
        atTop.current = nativeEvent.contentOffset.y <= 0;
      },
    },
    frame: {
      onTouchStart(event) {
        // React also passes up the touches on a sheet that a row has opened.
        const inList = (event.currentTarget as unknown as Node).contains(event.target as unknown as Node);
        start.current = inList && atTop.current ? heightOf(event) : undefined;
      },
      onTouchMove(event) {
        if (start.current === undefined) return;
        setPulled(Math.min(Math.max((heightOf(event) - start.current) * resistance, 0), openHeight));
      },
      onTouchEnd() {
        if (pulled === openHeight) onRefresh();
        release();
      },
      onTouchCancel: release,
    },
    indicator: height > 0 && (
      <View style={{ height, opacity: height / openHeight, justifyContent: 'center', overflow: 'hidden' }}>
        <ActivityIndicator aria-label={t(words.loading)} color={muted} />
      </View>
    ),
  };
}
