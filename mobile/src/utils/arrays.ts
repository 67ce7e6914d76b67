export function toggleItem<Item>(items: Item[], toggledItem: Item): Item[] {
  return items.includes(toggledItem)
    ? items.filter((item) => item !== toggledItem)
    : [...items, toggledItem];
}

/** As `toggleItem`, with the result in the order of `options`. */
export function toggleOption<Option>(
  options: Option[],
  selection: Option[],
  toggledOption: Option,
): Option[] {
  const nextSelection = toggleItem(selection, toggledOption);
  return options.filter((option) => nextSelection.includes(option));
}

/** Replaces the item at `index`. An `index` equal to the length appends. */
export function setItemAt<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index + 1)];
}

export function removeItemAt<Item>(items: Item[], index: number): Item[] {
  return [...items.slice(0, index), ...items.slice(index + 1)];
}
