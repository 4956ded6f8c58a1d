import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { CoverImage, CoverThumbnail } from '../../src/components/covers/CoverImage';
import { Avatar } from '../../src/components/graphics/Avatar';
import { renderWithProviders } from '../support/renderWithProviders';

const getImageUri = () => screen.UNSAFE_getByType(Image).props.source.uri;

it('loads the full photo for a banner', () => {
  renderWithProviders(<CoverImage cover={{ imageId: 'street' }} />);

  expect(getImageUri()).toMatch(/\/images\/street$/);
});

it('loads the thumbnail for a row', () => {
  renderWithProviders(<CoverThumbnail cover={{ imageId: 'street' }} />);

  expect(getImageUri()).toMatch(/\/images\/street\/thumbnail$/);
});

it('keeps a cover on disk for use offline', () => {
  renderWithProviders(<CoverImage cover={{ imageId: 'street' }} />);

  expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe('memory-disk');
});

it('does not keep a profile photo on disk, where it would outlast a hide', () => {
  renderWithProviders(<Avatar user={{ displayName: 'Dana', photoId: 'portrait' }} />);

  expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe('memory');
});
