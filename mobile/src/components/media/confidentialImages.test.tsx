import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildPhoto } from '@test/fixtures/media';
import { renderScreen } from '@test/renderScreen';

import { MediaGallery } from './MediaGallery';
import { ViewerPage } from './ViewerPage';

const ID_CARD = { media: buildPhoto(), isConfidential: true };

function listCachePolicies() {
  return screen.UNSAFE_getAllByType(Image).map((image) => image.props.cachePolicy);
}

it("keeps the gallery's thumbnail out of the disk cache", async () => {
  await renderScreen(() => <MediaGallery items={[ID_CARD]} />);

  expect(listCachePolicies()).toEqual(['memory']);
});

it("keeps the viewer's thumbnail and full photo out of the disk cache", async () => {
  await renderScreen(() => (
    <ViewerPage item={ID_CARD} isCurrent zoom={1} onZoomChange={jest.fn()} />
  ));

  expect(listCachePolicies()).toEqual(['memory', 'memory']);
});
