const overrides = {
  locateFile: (name: string): string => `/${name}`,
  // A failure rejects too, and the screen says so.
  printErr(): void {},
};

/** Loads the decoder that expo-camera falls back on, from our own origin: left alone, it would ask a CDN. */
export async function loadQrDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error) => {
    // It would remember the failure.
    purgeZXingModule();
    throw error;
  });
}
