import fc from 'fast-check';
import { expect, test } from 'vitest';

import { PROJECT_TEMPLATES, templatePhases } from '@domain/rules/project-templates';
import { projectForm, templateValues } from '@domain/schemas/project-form';

const project = { name: 'Barn', clientId: null, dealId: null, status: 'active', siteAddress: '' };
const parse = (...phases) =>
  projectForm.safeParse({
    ...project,
    phases: phases.map((phase, index) => ({
      id: `p${index}`,
      name: 'Concept',
      percent: '0',
      share: '0',
      ...phase,
    })),
  });
const faults = (result) => result.error?.issues.map(({ path }) => path.join('.'));

test.each(Object.keys(PROJECT_TEMPLATES))('the template %s saves as it is', (name) => {
  expect(projectForm.parse({ ...project, ...templateValues(name) })).toEqual({
    ...project,
    phases: templatePhases(name),
  });
});

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 40 % ', 40],
  ['', 0],
])('the share %j is %d', (share, value) => {
  expect(parse({ share }).data.phases[0].share).toBe(value);
});

test.each(['half', '-5', '1e1', '0x10', '1.2.3'])('%j is refused at its own field', (text) => {
  expect(faults(parse({}, { percent: text, share: text }))).toEqual([
    'phases.1.percent',
    'phases.1.share',
  ]);
});

test('shares may not add up to more than the fee', () => {
  expect(faults(parse({ share: '60' }, { share: '40' }))).toBeUndefined();
  expect(faults(parse({ share: '60' }, { share: '40.1' }))).toEqual(['phases.1.share']);
});

test('whatever is typed is refused or in range', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.double().map(String), fc.constant('9'.repeat(400))),
      (share) => {
        const saved = parse({ share }).data?.phases[0].share ?? 0;
        return saved >= 0 && saved <= 100;
      },
    ),
  );
});
