import { format } from 'date-fns';
import piexif from 'piexifjs';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraProps, QrScannerProps } from '../../src/native/camera';
import type { Position } from '../../src/utils/geo';
import { useDevice } from '../device';
import { FILL_STYLE } from './FakeImage';

const NOISE_SIZE_PX = 24;
const SCENE_URLS = {
  back: '/photos/hidden/01.jpg',
  front: '/photos/cafe/01.jpg',
};

function addExif(jpegUri: string, { lat, lng }: Position): string {
  const { GPSIFD, GPSHelper, ExifIFD } = piexif;
  const exif = piexif.dump({
    Exif: {
      [ExifIFD.DateTimeOriginal]: format(Date.now(), 'yyyy:MM:dd HH:mm:ss'),
    },
    GPS: {
      [GPSIFD.GPSLatitudeRef]: lat < 0 ? 'S' : 'N',
      [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(Math.abs(lat)),
      [GPSIFD.GPSLongitudeRef]: lng < 0 ? 'W' : 'E',
      [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(Math.abs(lng)),
    },
  });
  return piexif.insert(exif, jpegUri);
}

/** Makes the pixels unique, as a camera does: the server publishes equal pixels once. */
function addSensorNoise(context: CanvasRenderingContext2D) {
  const patch = context.getImageData(0, 0, NOISE_SIZE_PX, NOISE_SIZE_PX);
  patch.data.set(patch.data.map(value => value + (Math.random() - 0.5) * 64));
  context.putImageData(patch, 0, 0);
}

/** Shows a demo photo, and captures it with real EXIF so that the server's checks run. */
export function FakeCamera({ ref, facing }: CameraProps) {
  const imageRef = useRef<HTMLImageElement>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto({ position }) {
      const image = imageRef.current!;
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.naturalWidth,
        height: image.naturalHeight,
      });
      const context = canvas.getContext('2d')!;
      context.drawImage(image, 0, 0);
      addSensorNoise(context);
      return addExif(canvas.toDataURL('image/jpeg', 0.8), position);
    },
  }));

  return (
    <img ref={imageRef} alt="" src={SCENE_URLS[facing]} style={FILL_STYLE} />
  );
}

export function FakeQrScanner({ isActive, onScan }: QrScannerProps) {
  const qrText = useDevice(state => state.qrText);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    if (isActive && qrText) {
      useDevice.setState({ qrText: null });
      reportScan(qrText);
    }
  }, [isActive, qrText]);

  return <img alt="" src={SCENE_URLS.front} style={FILL_STYLE} />;
}
