import { checkBundleSources } from '../../scripts/bundleSources';

test('a bundle that contains a dev/ module is rejected', () => {
  expect(checkBundleSources(['/App.tsx', '/dev/main.ts'])).toEqual([
    expect.stringContaining('/dev/main.ts'),
  ]);
});

test('a library may have a directory named dev', () => {
  expect(checkBundleSources(['/App.tsx', '/node_modules/library/dev/index.js'])).toEqual([]);
});

test('a source map with an unknown path format is rejected', () => {
  expect(checkBundleSources(['App.tsx', 'dev/main.ts'])).toHaveLength(1);
});
