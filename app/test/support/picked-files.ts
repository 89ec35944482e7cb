const files = new Map();

/** Puts a file on the phone, and gives its address. */
export async function onPhone(file) {
  const uri = `file:///cache/${file.name}`;
  files.set(uri, new Uint8Array(await file.arrayBuffer()));
  return uri;
}

export const bytesAt = (uri) => files.get(uri);
