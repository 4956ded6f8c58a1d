import type { DraftPhoto } from '../../src/utils/photos';

export function buildImage(overrides: Partial<DraftPhoto> = {}): DraftPhoto {
  return { id: 'mold', width: 1200, height: 900, description: '', ...overrides };
}
