import { fireEvent, screen } from '@testing-library/react-native';
import { Portal } from 'react-native-paper';

import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { DocumentCamera } from './DocumentCamera';

const onCapture = jest.fn();

function renderCamera() {
  return renderScreen(() => (
    <Portal>
      <DocumentCamera
        title="Passport"
        aspectRatio={1.5}
        onCapture={onCapture}
        onClose={jest.fn()}
      />
    </Portal>
  ));
}

async function takePhoto() {
  await renderCamera();
  fireEvent(screen.getByTestId('viewfinder'), 'ready');
  await pressButton('Take photo');
}

it('disables the shutter until the camera is ready', async () => {
  await renderCamera();

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

it('passes on the photo once the user accepts it', async () => {
  await takePhoto();

  await pressButton('Use photo');

  expect(onCapture.mock.calls).toMatchObject([[{ uri: 'file:///cache/camera.jpg' }]]);
});

it('returns to the viewfinder on Retake', async () => {
  await takePhoto();

  await pressButton('Retake');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('suggests a file when the camera cannot start', async () => {
  await renderCamera();

  fireEvent(screen.getByTestId('viewfinder'), 'error');

  expect(screen.getByText('The camera could not start. Choose a file instead.')).toBeOnTheScreen();
});
