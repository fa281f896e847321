import fc from 'fast-check';
import { expect, test } from 'vitest';

import { safeFileName } from '@domain/rules/file-name';

test.each([
  ['Plan für Jiří.pdf', 'Plan für Jiří.pdf'],
  ['../../notes.txt', '_.._notes.txt'],
  ['C:\\plans\\a?.dwg', 'C_plans_a_.dwg'],
  ['..', 'file'],
  ['NUL.txt', '_NUL.txt'],
  ['photo\u202egpj.exe', 'photo_gpj.exe'],
  [`${'a'.repeat(200)}.pdf`, `${'a'.repeat(56)}.pdf`],
])('%j is saved as %j', (name, safe) => expect(safeFileName(name)).toBe(safe));

test('any name becomes one visible file of a length that file systems take', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'./\\ 🏠\n'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 300, size: 'max' }), (name) => {
      const safe = safeFileName(name);
      expect(safe).not.toMatch(/^$|^[. ]|[. ]$|[/\\\p{C}]/u);
      expect(Buffer.byteLength(safe)).toBeLessThanOrEqual(255);
    }),
  );
});
