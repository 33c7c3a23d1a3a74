import {
  findNearestIndex,
  getItemTops,
  moveItem,
} from '../../../src/screens/views/reorder/positions';

test('getItemTops separates items of different heights by the gap', () => {
  expect(getItemTops([100, 40], 12)).toEqual([0, 112, 164]);
});

test.each([
  [-50, 0],
  [55, 0],
  [57, 1],
  [900, 2],
])('findNearestIndex maps the top %d to index %d', (top, expectedIndex) => {
  expect(findNearestIndex([0, 112, 164], top)).toBe(expectedIndex);
});

test.each([
  ['a', 2, ['b', 'c', 'a']],
  ['c', 0, ['c', 'a', 'b']],
  ['b', 1, ['a', 'b', 'c']],
])('moveItem moves %s to index %d', (item, toIndex, expectedItems) => {
  expect(moveItem(['a', 'b', 'c'], item, toIndex)).toEqual(expectedItems);
});
