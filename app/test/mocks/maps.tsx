// react-native-maps for tests. A marker is a button: press it by its label.
import type { Bounds, Position } from '@dive/core/geo';
import { act, waitFor } from '@testing-library/react-native';
import { Component } from 'react';
import { Pressable, View } from 'react-native';

const mounted: MapView[] = [];

export default class MapView extends Component<any> {
  bounds: Bounds;

  componentDidMount() {
    mounted.push(this);
    this.bounds = boundsOf(this.props.initialRegion);
    // As on a phone, it is ready only after its ref has been set.
    void Promise.resolve().then(() => this.props.onMapReady());
  }

  componentWillUnmount() {
    mounted.splice(mounted.indexOf(this), 1);
  }

  moveTo(bounds: Bounds, isGesture: boolean) {
    if (String(bounds) === String(this.bounds) && !isGesture) return;
    this.bounds = bounds;
    this.props.onRegionChangeComplete({}, { isGesture });
  }

  animateToRegion(region) {
    this.moveTo(boundsOf(region), false);
  }

  async getMapBoundaries() {
    const [west, south, east, north] = this.bounds;
    return {
      southWest: { latitude: south, longitude: west },
      northEast: { latitude: north, longitude: east },
    };
  }

  render() {
    return (
      <View testID="map" accessibilityLabel={this.props.accessibilityLabel}>
        {this.props.children}
      </View>
    );
  }
}

function boundsOf({ latitude, longitude, latitudeDelta, longitudeDelta }): Bounds {
  return [
    longitude - longitudeDelta / 2,
    latitude - latitudeDelta / 2,
    longitude + longitudeDelta / 2,
    latitude + latitudeDelta / 2,
  ];
}

export function Marker({ accessibilityRole, accessibilityLabel, accessibilityState, ...marker }) {
  return (
    <Pressable
      {...{ accessibilityRole, accessibilityLabel, accessibilityState }}
      testID="marker"
      onPress={() => marker.onPress?.()}
    >
      {marker.children}
    </Pressable>
  );
}

async function newestMap() {
  await waitFor(() => expect(mounted.length).toBeGreaterThan(0));
  return mounted.at(-1);
}

/** What the newest map shows. Its longitudes may run past 180°, as a phone's do. */
export const mapBounds = () => mounted.at(-1)?.bounds;

/** Pans and zooms the newest map, as a finger would. */
export async function moveMap(bounds: Bounds) {
  const map = await newestMap();
  await act(async () => map.moveTo(bounds, true));
}

export async function pressMap({ lat, lon }: Position) {
  const map = await newestMap();
  const coordinate = { latitude: lat, longitude: lon };
  await act(async () => map.props.onPress({ nativeEvent: { coordinate } }));
}

/** What Android's map does when its screen comes back to the front. */
export async function reattachMap() {
  const map = await newestMap();
  await act(async () => map.props.onMapReady());
}
