function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

/** Sorts from top to bottom. FlashList recycles its cells, so the tree has another order. */
export function sortListElements(elements) {
  return elements.toSorted((first, second) => getCellIndex(first) - getCellIndex(second));
}
