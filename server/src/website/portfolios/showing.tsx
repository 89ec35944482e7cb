import { type Image, type ImageSize, imageSides } from '@coulisses/contract/uploads';
import type { VNode } from 'preact';
import type { Dossier } from '../../features/portfolios/dossier.ts';
import type { Visit } from '../visit.ts';

/** One visit to one portfolio. */
export interface Showing {
  visit: Visit;
  dossier: Dossier;
  contactEmail: string | null;
  path: string;
}

/** Search engines must not take a member's link for the site's own word. */
export const memberLink = 'nofollow ugc noopener';

export const imageAt = ({ path }: Showing, id: string, size: ImageSize): string => `${path}/${id}/${size}.jpg`;

export const previewPicture = (showing: Showing, id: string | null | undefined): string | undefined =>
  id ? showing.visit.origin + imageAt(showing, id, 'medium') : undefined;

interface PlateProps {
  showing: Showing;
  image: Image;
  /** How wide the page sets it. */
  sizes: string;
  isFirst: boolean;
}

/** A work's picture is never cropped. */
export function Plate({ showing, image, sizes, isFirst }: PlateProps): VNode {
  const { id, width, height, description } = image;
  const widthAt = (size: ImageSize): number =>
    Math.ceil(width * Math.min(1, imageSides[size] / Math.max(width, height)));
  const copies = new Map(
    (['full', 'medium', 'small'] as const).map((size) => [widthAt(size), imageAt(showing, id, size)]),
  );
  return (
    <img
      class="plate"
      src={imageAt(showing, id, 'medium')}
      srcset={[...copies].map(([side, path]) => `${path} ${side}w`).join(', ')}
      {...{ sizes, width, height }}
      alt={description}
      loading={isFirst ? 'eager' : 'lazy'}
    />
  );
}
