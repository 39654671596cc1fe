import * as Location from 'expo-location';
import { useState } from 'react';
import { Button, Notice } from '@/components/ui';
import { useClinicStrings } from '../locales';

async function readCoordinates() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  return granted ? (await Location.getCurrentPositionAsync()).coords : null;
}

export function LocationButton({ onLocate }: { onLocate: (lat: number, lng: number) => void }) {
  const t = useClinicStrings();
  const [status, setStatus] = useState<'idle' | 'locating' | 'located' | 'refused'>('idle');

  async function locateClinic() {
    setStatus('locating');
    const coordinates = await readCoordinates().catch(() => null);
    if (coordinates) onLocate(coordinates.latitude, coordinates.longitude);
    setStatus(coordinates ? 'located' : 'refused');
  }

  if (status === 'refused') return <Notice text={t('locationRefused')} />;
  if (status === 'located')
    return <Notice tone="success" icon="map-pin" text={t('locationSaved')} />;
  return (
    <Button
      icon="map-pin"
      label={t('useLocation')}
      busy={status === 'locating'}
      onPress={locateClinic}
    />
  );
}
