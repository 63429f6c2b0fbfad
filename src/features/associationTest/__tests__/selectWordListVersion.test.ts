import { selectWordListVersion } from '../selectWordListVersion';

it.each([
  [[], 'jung-1-v1'],
  [['jung-1-v1', 'jung-3-v1'], 'jung-2-v1'],
  [['jung-4-v1', 'jung-1-v1', 'jung-2-v1', 'jung-3-v1', 'jung-5-v1'], 'jung-4-v1'],
  [['jung-1-v9'], 'jung-1-v1'],
])('after %j selects %s', (usedVersions, expectedVersion) => {
  expect(selectWordListVersion(usedVersions)).toBe(expectedVersion);
});
