import { Camera, CameraView } from 'expo-camera';
import { type ReactNode, useRef } from 'react';
import { loadQrDecoder } from './qr-decoder';

/** Asks for the camera. It throws when there is none, or no decoder. */
export async function prepareScanner(): Promise<'ready' | 'denied'> {
  await loadQrDecoder();
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'ready' : 'denied';
}

interface Props {
  /** Called several times a second while a code is in view. */
  onRead(text: string): void;
  onFailure(): void;
}

/** Fills its parent. Render it once `prepareScanner` says that it is ready. */
export function Scanner({ onRead, onFailure }: Props): ReactNode {
  // In a browser, expo-camera keeps the first handler that it was given.
  const latest = useRef(onRead);
  latest.current = onRead;
  return (
    <CameraView
      style={{ flex: 1 }}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => latest.current(data)}
      onMountError={onFailure}
    />
  );
}
