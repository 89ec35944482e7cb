/** A file ready to upload. React Native's form data takes a file's address where a browser's takes its bytes. */
export interface PickedFile {
  name: string;
  part: Blob | { uri: string; name: string; type: string };
}

export interface PickedDocument extends PickedFile {
  size: number;
  /** Its first bytes, which say what it really is. */
  head: Uint8Array;
}
