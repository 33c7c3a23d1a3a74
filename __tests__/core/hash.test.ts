import fc from 'fast-check';
import { addDays } from '../../src/core/dates/isoDate';
import { hashText } from '../../src/core/hash';

test('changing one code unit changes the hash', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: 'binary' }),
      (start, end) => {
        expect(hashText(`${start} ${end}`)).not.toBe(
          hashText(`${start}x${end}`),
        );
      },
    ),
  );
});

test('lines that differ only in a date have distinct hashes', () => {
  const hashes = Array.from({ length: 3000 }, (_, index) =>
    hashText(`- [ ] Feed the hens 📅 ${addDays('2027-01-01', index)}`),
  );
  expect(new Set(hashes).size).toBe(hashes.length);
});
