import { useState } from 'react';
import { MAX_BLUR_PX, MAX_DIM, type Wallpaper } from '@mantel/common/board/wallpaper';
import { EditorScreen } from '@/components/EditorScreen';
import { BoardPreview } from '@/components/preview/BoardPreview';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SliderField } from '@/components/ui/SliderField';
import { CustomGradient } from '@/components/wallpaper/CustomGradient';
import { GradientPresets } from '@/components/wallpaper/GradientPresets';
import { PhotoCard } from '@/components/wallpaper/PhotoCard';
import { SampleStrip } from '@/components/wallpaper/SampleStrip';
import { useConfig, useSession } from '@/hooks/useSession';

const KIND_OPTIONS: { value: Wallpaper['kind']; label: string }[] = [
  { value: 'photo', label: 'Photo' },
  { value: 'gradient', label: 'Gradient' },
];

export default function WallpaperScreen() {
  const { sync } = useSession();
  const { kind, photoAssetRef, dim, blurPx } = useConfig().wallpaper;
  // Until there is a photo, the Photo tab changes nothing on the board.
  const [isChoosingFirstPhoto, setIsChoosingFirstPhoto] = useState(false);
  const shownKind = isChoosingFirstPhoto ? 'photo' : kind;

  function selectKind(newKind: Wallpaper['kind']): void {
    const needsPhoto = newKind === 'photo' && !photoAssetRef;
    setIsChoosingFirstPhoto(needsPhoto);
    if (!needsPhoto && newKind !== kind) sync.editConfig({ wallpaper: { kind: newKind } });
  }

  return (
    <EditorScreen
      title="Wallpaper"
      pinsPreview
      preview={
        <>
          <BoardPreview />
          <SampleStrip />
        </>
      }
    >
      <SegmentedControl
        label="Wallpaper type"
        options={KIND_OPTIONS}
        value={shownKind}
        onChange={selectKind}
      />
      {shownKind === 'photo' ? <PhotoCard /> : <GradientPresets />}
      <Section title="Readability">
        <Card>
          <SliderField
            label="Dim"
            value={Math.round(dim * 100)}
            max={MAX_DIM * 100}
            unit=" %"
            onChange={(percentage) => sync.editConfig({ wallpaper: { dim: percentage / 100 } })}
          />
          {shownKind === 'photo' && (
            <SliderField
              label="Blur"
              value={blurPx}
              max={MAX_BLUR_PX}
              unit=" px"
              onChange={(newBlurPx) => sync.editConfig({ wallpaper: { blurPx: newBlurPx } })}
            />
          )}
        </Card>
      </Section>
      {shownKind === 'gradient' && (
        <Section title="Your own gradient">
          <CustomGradient />
        </Section>
      )}
    </EditorScreen>
  );
}
