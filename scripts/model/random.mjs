/** The Park–Miller generator, so that training gives the same weights on every run. */
export function createRandom(seed) {
  let state = seed;
  function getFraction() {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  }
  const getInteger = (minimum, maximum) => minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  const pickItem = (items) => items[getInteger(0, items.length - 1)];
  return {
    getInteger,
    pickItem,
    createText: (alphabet, length) => Array.from({ length }, () => pickItem(alphabet)).join(''),
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, order: getFraction() }))
        .sort((first, second) => first.order - second.order)
        .map(({ item }) => item),
  };
}
