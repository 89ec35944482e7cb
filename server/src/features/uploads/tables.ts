import type { UploadKind } from '@coulisses/contract/uploads';

export interface UploadRow {
  id: string;
  /** Null when its owner has left and an organisation still shows it. */
  ownerId: string | null;
  kind: UploadKind;
  /** Empty for an image, whose file name would only leak. */
  name: string;
  size: number;
  width: number;
  height: number;
  createdAt: number;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    uploads: UploadRow;
    /** The holder is whatever shows the upload: a profile, a work, an application. */
    attachments: { holderId: string; uploadId: string; position: number; description: string };
  }
}
