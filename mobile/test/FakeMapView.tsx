import { Pressable, View } from 'react-native';

/** Move it with `fireEvent(screen.getByTestId('map'), 'centerChange', { lat, lng })`. */
export function FakeMapView({ markers = [], ...mapProps }) {
  return (
    <View testID="map" {...mapProps}>
      {markers.map(({ id, label, content, onPress }) => (
        <Pressable key={id} role="button" aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
