import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import GoogleMapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { useTheme } from '../../theme';
import type { MapService, MapViewProps } from '../map';

export const MAP_LOAD_TIMEOUT_MS = 15_000;

function NativeMapView({
  initialRegion,
  markers,
  selectedMarkerId,
  onSelectMarker,
  onRegionChange,
  onLoadFailure,
}: MapViewProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [isLoaded, setIsLoaded] = useState(false);
  const reportLoadFailure = useEffectEvent(onLoadFailure);

  // The SDK has no error event: with a rejected key or no connection, the tiles never load.
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => reportLoadFailure(), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return (
    <GoogleMapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      showsUserLocation={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      initialRegion={{
        latitude: initialRegion.lat,
        longitude: initialRegion.lng,
        latitudeDelta: initialRegion.latSpan,
        longitudeDelta: initialRegion.lngSpan,
      }}
      onMapLoaded={() => setIsLoaded(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onSelectMarker(undefined);
      }}
      onRegionChangeComplete={({ latitude, longitude, latitudeDelta, longitudeDelta }) =>
        onRegionChange({
          lat: latitude,
          lng: longitude,
          latSpan: latitudeDelta,
          lngSpan: longitudeDelta,
        })
      }
    >
      {markers.map(({ id, name, lat, lng }) => (
        <Marker
          key={id}
          accessibilityLabel={name}
          coordinate={{ latitude: lat, longitude: lng }}
          pinColor={id === selectedMarkerId ? colors.warning : colors.primary}
          onPress={() => onSelectMarker(id)}
        />
      ))}
    </GoogleMapView>
  );
}

const hasApiKeyByPlatform = Constants.expoConfig?.extra?.hasGoogleMapsApiKey as
  Record<string, boolean> | undefined;

export const nativeMap: MapService = {
  isAvailable: hasApiKeyByPlatform?.[Platform.OS] === true,
  MapView: NativeMapView,
};
