import sharp from 'sharp';

export function pdfFile({ bytes = 2000, name = 'cv.pdf', type = 'application/pdf', text = '' } = {}) {
  const content = Buffer.alloc(bytes, ' ');
  content.write(`%PDF-1.7\n% ${text}\n`);
  content.write('\n%%EOF', bytes - 6);
  return new File([content], name, { type });
}

export async function jpegFile({ width = 600, height = 400, colour = '#2F5547', name = 'photo.jpg' } = {}) {
  const bytes = await sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
  return new File([bytes], name, { type: 'image/jpeg' });
}
