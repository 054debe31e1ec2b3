import { omitBy, pick } from 'es-toolkit';
import { Router } from 'express';
import sharp from 'sharp';

import { drawProductImage } from '../../sample-data/artwork';
import { buildImageUrl } from '../../sample-data/sampleProducts';
import {
  isValidCode,
  normalizeCode,
  type Entry,
  type ProductDatabase,
  type ProductFields,
} from './database';
import { applyFault, sendErrorPage } from './faults';

export function createReadRouter(database: ProductDatabase): Router {
  const router = Router();

  router.get('/api/v2/product/:code{.json}', async (request, response) => {
    const code = normalizeCode(request.params.code);
    const entry = database.getEntry(code);
    if (await applyFault(entry.fault, response)) return;

    if (!isValidCode(code)) {
      response.json({ code, status: 0, status_verbose: 'no code or invalid code' });
    } else if (!entry.product) {
      response.status(404).json({ code, status: 0, status_verbose: 'product not found' });
    } else {
      const allFields = buildReplyFields(entry, code, `http://${request.host}`);
      const { fields } = request.query;
      const product = typeof fields === 'string' ? pick(allFields, fields.split(',')) : allFields;
      response.json({ code, status: 1, status_verbose: 'product found', product });
    }
  });

  router.get('/images/products/:code.jpg', async (request, response) => {
    const { uploads, artwork } = database.getEntry(request.params.code);
    const source = uploads.at(-1) ?? (artwork && Buffer.from(drawProductImage(artwork)));
    if (!source) return sendErrorPage(response, 404);
    const image = sharp(source).resize(400, 400, { fit: 'inside' });
    const jpeg = await image.jpeg({ quality: 92, chromaSubsampling: '4:4:4' }).toBuffer();
    response.type('jpeg').set('Cache-Control', 'max-age=3600').send(jpeg);
  });

  return router;
}

/** Replaces the image URLs of a recorded reply, which name the real service. */
function buildReplyFields(entry: Entry, code: string, baseUrl: string): ProductFields {
  const hasImage = entry.artwork !== undefined || entry.uploads.length > 0;
  const imageUrl = hasImage ? buildImageUrl(baseUrl, code) : undefined;
  return {
    ...omitBy(entry.product ?? {}, (_, name) => name.includes('image')),
    code,
    image_front_url: imageUrl,
    image_front_small_url: imageUrl,
  };
}
