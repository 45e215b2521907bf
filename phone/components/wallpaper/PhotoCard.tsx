import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { getPhotoSource } from '@mantel/common/board/wallpaper';
import { useServices } from '@/hooks/useServices';
import { useConfig, useSession, useSetting } from '@/hooks/useSession';
import { encodeWallpaper } from '@/sync/encodeWallpaper';
import { PillButton } from '../ui/AppButton';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Row } from '../ui/Row';
import { ErrorText } from '../ui/TextField';

function usePhotoStatus(): string {
  const { photoAssetRef } = useConfig().wallpaper;
  const isPhotoPending = useSetting('isPhotoPending');
  const isOnTv = useSetting('tvStatuses')?.some(({ hasLatestSetup }) => hasLatestSetup);
  if (!photoAssetRef) return 'It is cropped to fit the TV';
  if (isPhotoPending) return 'Waiting to upload';
  return isOnTv ? 'On the TV now' : 'Saved to your board';
}

export function PhotoCard() {
  const { photoLibrary, decodeImage } = useServices();
  const { sync } = useSession();
  const photo = useSetting('photo');
  const source = useMemo(() => photo && getPhotoSource(photo), [photo]);
  const photoStatus = usePhotoStatus();
  const [progress, setProgress] = useState<number | null>(null);
  const {
    mutate: importPhoto,
    isPending,
    isError,
  } = useMutation({
    async mutationFn(getPhotoUri: () => Promise<string | null>) {
      const uri = await getPhotoUri();
      if (!uri) return;
      setProgress(0.15);
      sync.setPhoto(await encodeWallpaper(decodeImage, uri, setProgress));
    },
    onSettled: () => setProgress(null),
  });

  useEffect(() => importPhoto(photoLibrary.getInterruptedPick), [importPhoto, photoLibrary]);

  return (
    <ListCard>
      <Row
        title={photo ? 'Your photo' : 'No photo yet'}
        subtitle={progress === null ? photoStatus : 'Preparing your photo…'}
        leading={
          source ? (
            <Image source={source} cachePolicy="none" style={styles.thumbnail} />
          ) : (
            <IconBadge name="image" />
          )
        }
        trailing={
          !isPending && (
            <PillButton
              label={photo ? 'Change' : 'Choose'}
              subject="photo"
              onPress={() => importPhoto(photoLibrary.pickPhoto)}
            />
          )
        }
      />
      {isError && (
        <View style={styles.error}>
          <ErrorText message="That picture could not be read. Choose another; your wallpaper is unchanged." />
        </View>
      )}
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar progress={progress} />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 80, height: 45, borderRadius: 8, marginVertical: 12 },
  error: { padding: 14 },
  progress: { height: 4 },
});
