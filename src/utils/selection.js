/**
 * Returns the first `count` of `items` in the order of `compareItems`. For a small `count` this
 * takes about one comparison an item, where a sort of 2,000 items takes ten.
 */
export function selectFirstItems(items, count, compareItems) {
  const firstItems = items.slice(0, count).sort(compareItems);
  for (const item of items.slice(count)) {
    if (compareItems(item, firstItems[count - 1]) < 0) {
      firstItems[count - 1] = item;
      firstItems.sort(compareItems);
    }
  }
  return firstItems;
}
