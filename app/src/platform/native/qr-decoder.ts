/** A phone's decoder is part of the app. */
export async function loadQrDecoder(): Promise<void> {}
