import { getAdapters } from '@/adapters/registry';
import { Button } from '@/components/ui/Button';
import { buildLocalFile } from '@test/fixtures/media';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { usePickFilesMutation } from './useMediaPicker';

const PDF = buildLocalFile({ kind: 'pdf', uri: 'file:///cache/id.pdf' });

function PickButton() {
  const { mutate } = usePickFilesMutation();
  return <Button label="Pick" onPress={() => mutate({ source: 'files', maxCount: 1 })} />;
}

async function pickFiles(files) {
  getAdapters().mediaPicker.pickFiles.mockResolvedValue(files);
  await renderScreen(PickButton);
  await pressButton('Pick');
}

it('releases a file that exceeds the size limit', async () => {
  await pickFiles([{ ...PDF, sizeBytes: 11_000_000 }]);

  expect(getAdapters().mediaPicker.releaseFile.mock.calls).toEqual([['file:///cache/id.pdf']]);
});

it('releases only the files beyond maxCount', async () => {
  await pickFiles([PDF, { ...PDF, uri: 'file:///cache/extra.pdf' }]);

  expect(getAdapters().mediaPicker.releaseFile.mock.calls).toEqual([['file:///cache/extra.pdf']]);
});
