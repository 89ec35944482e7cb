import * as z from 'zod';
import { endpoint } from './core/endpoint.ts';
import { problem } from './core/problem.ts';
import { id, line } from './core/values.ts';

const uploadKinds = ['image', 'document'] as const;
export type UploadKind = (typeof uploadKinds)[number];

export const maxUploadBytes: Record<UploadKind, number> = { image: 20 * 1024 * 1024, document: 10 * 1024 * 1024 };

/** Of all that one account has uploaded, counting each image's largest copy. */
export const maxStoredBytes: number = 2 * 1024 ** 3;

/** The longest side, in pixels, of each stored copy of an image. */
export const imageSides = { full: 2048, medium: 1024, small: 400 } as const;
export type ImageSize = keyof typeof imageSides;

export function imagePath(imageId: string, size: ImageSize): string {
  return `/images/${imageId}/${size}.jpg`;
}

export const image = z.object({ id: z.string(), width: z.number(), height: z.number(), description: z.string() });
export type Image = z.infer<typeof image>;

export const imageDescription = line({ max: 300 });

/** What each image shows, for people who cannot see it, by image id. */
export const imageDescriptions = z.record(id, imageDescription);

export const documentSummary = z.object({ name: z.string(), size: z.number() });
export type DocumentSummary = z.infer<typeof documentSummary>;

/** Readers accept a PDF whose header starts anywhere in this many first bytes. */
export const pdfHeaderBytes = 1024;

export function isPdf(bytes: Uint8Array): boolean {
  return /%PDF-\d\.\d/.test(String.fromCharCode(...bytes.subarray(0, pdfHeaderBytes)));
}

export const documentTooLarge = problem(413, 'document_too_large', {
  en: 'This document is over 10 MB. Choose a smaller PDF.',
  fr: 'Ce document dépasse 10 Mo. Choisissez un PDF plus léger.',
});
export const storageFull = problem(409, 'storage_full', {
  en: 'Your files have reached the limit of 2 GB. Delete some works or posts to make room.',
  fr: 'Vos fichiers ont atteint la limite de 2 Go. Supprimez des réalisations ou des publications pour faire de la place.',
});
export const tooManyFilesAtOnce = problem(429, 'too_many_files_at_once', {
  en: 'Other files of yours are still being sent. Try again in a moment.',
  fr: 'D’autres fichiers sont encore en cours d’envoi. Réessayez dans un instant.',
});
export const notPdf = problem(415, 'not_pdf', {
  en: 'This file is not a PDF.',
  fr: 'Ce fichier n’est pas un PDF.',
});
export const imageTooLarge = problem(413, 'image_too_large', {
  en: 'This image is over 20 MB or 64 megapixels. Choose a smaller one.',
  fr: 'Cette image dépasse 20 Mo ou 64 mégapixels. Choisissez-en une plus petite.',
});
export const imageTooHeavy = problem(413, 'image_too_heavy', {
  en: 'Over 25 megapixels, an image must be a JPEG or PNG that is not progressive. Choose a smaller one.',
  fr: 'Au-delà de 25 mégapixels, il faut un JPEG ou un PNG non progressif. Choisissez une image plus petite.',
});
export const notImage = problem(415, 'not_image', {
  en: 'This file is not a photo that we can read. Use JPEG, PNG or WebP.',
  fr: 'Ce fichier n’est pas une photo lisible. Utilisez un JPEG, un PNG ou un WebP.',
});
export const heicImage = problem(415, 'heic_image', {
  en: 'This is a HEIC photo, which cannot be read here. Export it as JPEG.',
  fr: 'Cette photo est au format HEIC, illisible ici. Exportez-la en JPEG.',
});
export const missingFile = problem(400, 'missing_file', {
  en: 'Send one file, in a multipart field named “file”.',
  fr: 'Envoyez un fichier, dans un champ multipart nommé « file ».',
});
export const unknownUpload = problem(404, 'unknown_upload', {
  en: 'This file is no longer available. Add it again.',
  fr: 'Ce fichier n’est plus disponible. Ajoutez-le de nouveau.',
});

export const createUpload = endpoint({
  method: 'POST',
  path: '/uploads',
  summary: 'Upload an image or a PDF, to attach within a week',
  audience: 'account',
  // React Native percent-encodes the name in the form, so the app gives it here.
  query: z.object({ kind: z.enum(uploadKinds), name: z.string().max(1000).optional() }),
  takesFile: true,
  creates: true,
  reply: z.object({
    id: z.string(),
    url: z.string().optional(),
    width: z.number().optional(),
    height: z.number().optional(),
    name: z.string().optional(),
    size: z.number(),
  }),
});
