import type { FastifyReply } from 'fastify';
import { type Piece, plainAddress } from '../../features/portfolios/dossier.ts';
import { show } from '../parts/layout.tsx';
import { LinkPreview } from '../parts/link-preview.tsx';
import { imageAt, memberLink, Plate, previewPicture, type Showing } from './showing.tsx';
import { portfolioStyles } from './styles.ts';

const phrases = {
  open: { en: 'See it on {site}', fr: 'Voir sur {site}' },
  enlarge: { en: 'Image {number}, full size', fr: 'Image {number}, en grand' },
  next: { en: 'Next', fr: 'À suivre' },
};

export function showPiecePage(showing: Showing, piece: Piece): FastifyReply {
  const { visit, dossier, path } = showing;
  const { id, year, caption, description, link, images } = piece;
  const title = `${piece.title} · ${dossier.name}`;
  const next = dossier.pieces[dossier.pieces.indexOf(piece) + 1];
  const head = (
    <LinkPreview
      visit={visit}
      url={`${visit.origin}${path}/${id}`}
      title={title}
      summary={description.split('\n', 1)[0] || `${year} · ${caption}`}
      picture={previewPicture(showing, images[0]?.id)}
      pictureDescription={images[0]?.description}
    />
  );
  return show(
    visit,
    { title, head, isPublic: true, bare: true, styles: portfolioStyles },
    <main class="wide piece">
      <a class="signature serif" href={path}>
        {dossier.name}
      </a>
      <div class="label">
        <h1>{piece.title}</h1>
        <p class="muted">{`${year} · ${caption}`}</p>
        {description && <p class="statement">{description}</p>}
        {link && (
          <a class="link" href={link} rel={memberLink}>
            {visit.say(phrases.open, { site: plainAddress(link).split('/', 1)[0] ?? '' })}
          </a>
        )}
      </div>
      <div class="plates">
        {images.map((image, at) => (
          <a
            href={imageAt(showing, image.id, 'full')}
            aria-label={image.description || visit.say(phrases.enlarge, { number: at + 1 })}
          >
            <Plate showing={showing} image={image} sizes="(min-width: 900px) 690px, 100vw" isFirst={at === 0} />
          </a>
        ))}
      </div>
      {next && (
        <a class="onward lines" href={`${path}/${next.id}`}>
          <span class="eyebrow accent">{visit.say(phrases.next)}</span> <span class="serif">{next.title}</span>
        </a>
      )}
    </main>,
  );
}
