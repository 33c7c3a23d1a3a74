import {
  compileCondition,
  OPERATORS_BY_FIELD,
} from '../../../src/core/views/conditionFilter';
import {
  changeField,
  changeOperator,
  changeValue,
  createCondition,
} from '../../../src/core/views/editCondition';
import { TODAY } from '../../../test/FakeClock';

const range = { field: 'due', operator: 'between', value: ['today', 'friday'] };

test.each(['date', 'done', 'status', 'priority'])(
  '%s stays valid through every change of operator',
  field => {
    let condition = createCondition(field);
    for (const operator of [
      ...OPERATORS_BY_FIELD[field],
      ...OPERATORS_BY_FIELD[field],
    ]) {
      condition = changeOperator(condition, operator);
      expect(() => compileCondition(condition, TODAY)).not.toThrow();
    }
  },
);

test('another date field keeps the operator and the value', () => {
  expect(changeField(range, 'start')).toEqual({ ...range, field: 'start' });
});

test('a field of another kind resets the operator and the value', () => {
  expect(changeField(range, 'tag')).toEqual({
    field: 'tag',
    operator: 'includes',
    value: '',
  });
});

test('a range becomes its start under a single-value operator', () => {
  expect(changeOperator(range, 'after').value).toBe('today');
});

test('one end of a range changes alone', () => {
  expect(changeValue(range, 1, 'sunday').value).toEqual(['today', 'sunday']);
});

test('the date of "before" becomes the end of a range', () => {
  const condition = { field: 'due', operator: 'before', value: 'friday' };
  expect(changeOperator(condition, 'between')).toEqual(range);
});
