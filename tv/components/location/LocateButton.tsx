import { useState } from 'react';
import type { Coordinates } from '@mantel/common/board/coordinates';
import { useSession } from '@/hooks/useSession';
import { ErrorText } from '../controls/ErrorText';
import { TvButton } from '../controls/TvButton';

interface LocateButtonProps {
  getTvCoordinates(): Promise<Coordinates>;
  onLocate(coordinates: Coordinates): void;
}

export function LocateButton({ getTvCoordinates, onLocate }: LocateButtonProps) {
  const { weatherSource } = useSession().home;
  const [isLocating, setIsLocating] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function locateTv(): Promise<void> {
    if (isLocating) return;
    setIsLocating(true);
    const coordinates = await getTvCoordinates().catch(() => null);
    setIsLocating(false);
    if (!coordinates) setErrorMessage('Location unavailable. Choose a place instead');
    else if (weatherSource.supportsLocation(coordinates.latitude, coordinates.longitude)) {
      onLocate(coordinates);
    } else setErrorMessage('This TV is not near any of your homes');
  }

  return (
    <>
      <TvButton
        icon="navigate"
        label={isLocating ? 'Locating…' : "Use this TV's location"}
        onPress={locateTv}
      />
      <ErrorText message={errorMessage} />
    </>
  );
}
