import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { nativeMap } from './map';

const mockCamera = { animateCamera: jest.fn(), animateToRegion: jest.fn() };

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCamera);
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MockMapView,
    Circle: (props) => <View testID="circle" {...props} />,
    Marker: View,
  };
});

const VIEWPORT = { center: { lat: 13.75, lng: 100.5 }, radiusKm: 1 };
const MOVED_VIEWPORT = { center: { lat: 13.8, lng: 100.6 }, radiusKm: 1 };
const MOVED_COORDINATE = { latitude: 13.8, longitude: 100.6 };

function TestMap(props) {
  return <nativeMap.MapView colorScheme="light" viewport={VIEWPORT} {...props} />;
}

function completeRegionChange(details) {
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', MOVED_COORDINATE, details);
}

it('is available without a Google Maps key on iOS only', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = false;

  expect(nativeMap.isAvailable()).toBe(Platform.OS === 'ios');
});

it('is available with a Google Maps key', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = true;

  expect(nativeMap.isAvailable()).toBe(true);
});

it('gives the radius of the circle in metres', () => {
  render(<TestMap circle={{ ...VIEWPORT, radiusKm: 8 }} />);

  expect(screen.getByTestId('circle')).toHaveProp('radius', 8000);
});

it('draws a marker at its point', () => {
  render(<TestMap markers={[{ id: 'marker-1', point: MOVED_VIEWPORT.center, label: 'Ploy' }]} />);

  expect(screen.getByLabelText('Ploy')).toHaveProp('coordinate', MOVED_COORDINATE);
});

it('reports the centre after a touch, which Apple Maps does not mark as a gesture', () => {
  const onCenterChange = jest.fn();
  render(<TestMap onCenterChange={onCenterChange} />);

  fireEvent(screen.getByTestId('map'), 'touchStart');
  completeRegionChange({});

  expect(onCenterChange).toHaveBeenCalledWith({ lat: 13.8, lng: 100.6 });
});

it('does not report a region change that the user did not cause', () => {
  const onCenterChange = jest.fn();
  render(<TestMap onCenterChange={onCenterChange} />);

  completeRegionChange({ isGesture: false });

  expect(onCenterChange).not.toHaveBeenCalled();
});

it('pans without zooming to a new centre', () => {
  render(<TestMap />);

  screen.rerender(<TestMap viewport={MOVED_VIEWPORT} />);

  expect(mockCamera.animateCamera).toHaveBeenCalledWith({ center: MOVED_COORDINATE });
});

it('zooms to a new radius', () => {
  render(<TestMap />);

  screen.rerender(<TestMap viewport={{ ...VIEWPORT, radiusKm: 55.6 }} />);

  expect(mockCamera.animateToRegion).toHaveBeenCalledWith({
    latitude: 13.75,
    longitude: 100.5,
    latitudeDelta: 1,
    longitudeDelta: 1,
  });
});

it('returns to an unchanged viewport on a reset', () => {
  render(<TestMap resetCount={0} />);

  screen.rerender(<TestMap resetCount={1} />);

  expect(mockCamera.animateToRegion).toHaveBeenCalledTimes(1);
});

it('does not animate to the centre that it has just reported', () => {
  render(<TestMap onCenterChange={jest.fn()} />);
  completeRegionChange({ isGesture: true });

  screen.rerender(<TestMap viewport={MOVED_VIEWPORT} />);

  expect(mockCamera.animateCamera).not.toHaveBeenCalled();
});
