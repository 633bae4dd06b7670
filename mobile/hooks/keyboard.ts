import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** Returns the ref of a ScrollView whose only input is its last child, to keep that input in view. */
export function useScrollToEndOnKeyboard() {
  const scrollRef = useRef<ScrollView>(null);
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        scrollRef.current?.scrollToEnd(),
      );
      return () => subscription.remove();
    }, []),
  );
  return scrollRef;
}
