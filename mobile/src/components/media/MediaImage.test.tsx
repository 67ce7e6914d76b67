import { render, screen } from '@testing-library/react-native';

import { buildPhoto } from '@test/fixtures/media';

import { MediaImage } from './MediaImage';

it('caches a photo by its file key instead of its signed URL', () => {
  render(<MediaImage media={buildPhoto({ url: '/media/photo-1?signature=abc' })} variant="full" />);

  expect(screen.root.props.source).toMatchObject([{ cacheKey: 'photo-1:full' }]);
});

it('keeps a confidential photo out of the disk cache', () => {
  render(<MediaImage media={buildPhoto()} variant="full" isConfidential />);

  expect(screen.root).toHaveProp('cachePolicy', 'memory');
});
