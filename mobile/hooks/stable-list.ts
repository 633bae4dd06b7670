import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { byId } from '@tanawub/shared/collections';

/**
 * Returns `items` in an order that holds while the screen is focused, so that nothing slides under
 * a finger. A removed item stays with its last listed value, and a new one is appended.
 */
export function useStableList<Item extends { id: string }>(items: Item[]): Item[] {
  const isFocused = useIsFocused();
  const [shownItems, setShownItems] = useState(items);
  const stableItems = isFocused ? [...byId([...shownItems, ...items]).values()] : items;

  const hasSameOrder =
    stableItems.length === shownItems.length &&
    stableItems.every((item, index) => item.id === shownItems[index]?.id);
  if (!hasSameOrder) setShownItems(stableItems);
  return stableItems;
}

/** Returns the `texts` that were there when the screen gained focus or, if later, when they loaded. */
export function useInitialTexts(texts: string[] | undefined): string[] {
  const isFocused = useIsFocused();
  const [initialTexts, setInitialTexts] = useState<string[]>();
  if (isFocused && !initialTexts && texts) setInitialTexts(texts);
  if (!isFocused && initialTexts) setInitialTexts(undefined);
  return texts?.filter((text) => initialTexts?.includes(text) ?? true) ?? [];
}
