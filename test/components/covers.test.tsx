import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { CoverImage, CoverThumbnail } from '../../src/components/covers/CoverImage';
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
