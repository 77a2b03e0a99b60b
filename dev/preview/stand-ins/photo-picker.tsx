import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';

import { photoPickerService } from '@/services/device/photo-picker-service';
import type { PhotoCameraProps, PhotoPickerService, PhotoPickResult } from '@/services/services';

import { getSettings } from '../settings-store';

const PHOTO_WIDTH = 1200;
const PHOTO_HEIGHT = 900;
const HUE_STEP = 47;

let generatedPhotoCount = 0;

/** Draws a tagged laptop on a desk. Each photo has another hue, to tell them apart. */
function generatePhoto(): string {
  const hue = 205 + HUE_STEP * generatedPhotoCount++;
  const canvas = Object.assign(document.createElement('canvas'), {
    width: PHOTO_WIDTH,
    height: PHOTO_HEIGHT,
  });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('Canvas 2D context is unavailable');

  const shapes: [color: string, x: number, y: number, width: number, height: number, radius: number][] = [
    [`hsl(${hue} 22% 76%)`, 0, 0, PHOTO_WIDTH, PHOTO_HEIGHT, 0],
    ['#b08d6a', 0, 610, PHOTO_WIDTH, 290, 0],
    ['#26282d', 320, 230, 560, 390, 22],
    [`hsl(${hue} 45% 42%)`, 342, 252, 516, 336, 8],
    ['#c9ccd2', 250, 620, 700, 52, 20],
    ['#fafaf5', 790, 632, 110, 28, 4],
  ];
  for (const [color, ...bounds] of shapes) {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(...bounds);
    context.fill();
  }
  return canvas.toDataURL('image/jpeg', 0.8);
}

async function pickPhotos(maxCount: number): Promise<PhotoPickResult> {
  const { photoSource, galleryPhotoCount } = getSettings();
  if (photoSource === 'file') return photoPickerService.pickPhotos(maxCount);
  return {
    uris: Array.from({ length: Math.min(maxCount, galleryPhotoCount) }, generatePhoto),
    isTruncated: galleryPhotoCount > maxCount,
  };
}

/** Shows the generated photo that the next capture returns. */
function PhotoCamera({ ref, onReady, style }: PhotoCameraProps): ReactElement {
  const [uri, setUri] = useState(generatePhoto);
  const notifyReady = useEffectEvent(onReady);

  useEffect(() => notifyReady(), []);
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      setUri(generatePhoto());
      return uri;
    },
  }));

  return <Image aria-hidden source={{ uri }} style={style as StyleProp<ImageStyle>} />;
}

export const photoPickerStandIn: PhotoPickerService = { PhotoCamera, pickPhotos };
