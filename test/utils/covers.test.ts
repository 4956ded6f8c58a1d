import { resolveCover } from '../../src/utils/covers';
import { buildCommunity } from '../builders/common';
import { buildSubCommunity } from '../builders/members';

it('derives the default cover from the id, so that renaming keeps it', () => {
  expect(resolveCover(buildCommunity({ name: 'Renamed' }), [])).toEqual({ scene: 'harbor' });
});

it('gives a sub-community without a cover that of its parent', () => {
  const parent = buildCommunity({ cover: { scene: 'school' } });

  expect(resolveCover(buildSubCommunity(), [parent])).toEqual({ scene: 'school' });
});
