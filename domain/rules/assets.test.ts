import fc from 'fast-check';
import { expect, test } from 'vitest';

import { jobTitle, photoTitle } from '@domain/rules/assets';
import { makesPreview, missingEngine } from '@domain/rules/imaging-engines';
import { blankRequest } from '@domain/rules/job-requests';
import { jobRequestSchema } from '@domain/schemas/visuals';

const source = { assetId: 'hall' };
const request = (kind, fields = {}) => ({ ...blankRequest(kind, null), ...fields });

test.each([
  [request('image', { prompt: 'a 2.4 m oak table, by the window' }), 'A 2.4 m oak table'],
  [request('render', { stylePreset: 'golden_hour' }), 'Golden hour render'],
  [request('world3d', { stylePreset: null }), '3D world'],
])('a job is titled by its first clause, or by its style', (job, title) => {
  expect(jobTitle(job)).toBe(title);
});

test('any text gives a short, whole title on one line', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (text) => {
      for (const title of [jobTitle(request('image', { prompt: text })), photoTitle(text)]) {
        expect(title).toMatch(/^.{1,60}$/u);
        expect(title.isWellFormed()).toBe(true);
      }
    }),
  );
});

test.each([
  [request('render'), ['source']],
  [request('render', { source }), []],
  [request('render', { source, stylePreset: null }), ['stylePreset']],
  [request('image', { prompt: '  ' }), ['prompt']],
  [request('image', { prompt: 'x'.repeat(1001) }), ['prompt']],
  [request('image', { prompt: 'Hall', source }), ['source']],
  [request('video', { source, stylePreset: null }), []],
  [request('world3d', { prompt: 'Hall', stylePreset: null }), ['stylePreset']],
])('a request is checked field by field', (job, fields) => {
  const issues = jobRequestSchema.safeParse(job).error?.issues ?? [];
  expect(issues.flatMap(({ path }) => path)).toEqual(fields);
});

test('a job needs, and is labelled by, only the engines that it uses', () => {
  const engines = { depth: { isPreview: false }, render: { isPreview: true } };
  const asItIs = request('world3d', { source, stylePreset: null });

  expect(missingEngine(asItIs, engines)).toBeNull();
  expect(makesPreview(asItIs, engines)).toBe(false);
  expect(makesPreview(request('world3d', { source }), engines)).toBe(true);
  expect(missingEngine(request('world3d'), engines).message).toMatch(
    'The image engine is not set up',
  );
});
