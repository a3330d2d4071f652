import { findBundleViolations } from './bundle-checks';

const validBundle = { sizeBytes: 6_300_000, sourcePaths: ['/index.tsx', '/src/root/app.tsx'] };

test('accepts a bundle at the size limit', () => {
  expect(findBundleViolations(validBundle)).toEqual([]);
});

test('rejects a bundle one byte above the size limit', () => {
  expect(findBundleViolations({ ...validBundle, sizeBytes: 6_300_001 })).toEqual([
    'size is 6300001 bytes, above the limit of 6300000',
  ]);
});

test.each(['/dev/index.tsx', '/test/fakes/fake-clock.ts'])('rejects the module %s', (path) => {
  expect(findBundleViolations({ ...validBundle, sourcePaths: ['/index.tsx', path] })).toEqual([
    `contains the development module ${path}`,
  ]);
});

test('accepts a dev directory inside a package', () => {
  const sourcePaths = ['/index.tsx', '/node_modules/expo/dev/index.js'];
  expect(findBundleViolations({ ...validBundle, sourcePaths })).toEqual([]);
});

test('rejects a source map with another path format', () => {
  expect(findBundleViolations({ ...validBundle, sourcePaths: ['dev/index.tsx'] })).toEqual([
    'source map does not list /index.tsx',
  ]);
});
