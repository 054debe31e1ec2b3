import { isEqual, pickBy, uniq } from 'es-toolkit';
import { Router, urlencoded, type Request } from 'express';
import multer from 'multer';
import sharp from 'sharp';

import { isValidCode, type Entry, type ProductDatabase, type ProductFields } from './database';
import { applyFault, sendErrorPage } from './faults';

export const OPEN_FOOD_FACTS_ACCOUNT = { user: 'cartlight-dev', password: 'stand-in-password' };

const PRODUCT_PATH = '/cgi/product_jqm2.pl';
const IMAGE_PATH = '/cgi/product_image_upload.pl';
const IMAGE_ERRORS = {
  missing: { imgid: -2, error: 'field imgupload not set' },
  tooSmall: { imgid: -4, error: 'The image is too small.' },
  unreadable: { imgid: -5, error: 'The image could not be read.' },
};

type FormFields = Record<string, string | undefined>;

export function createWriteRouter(database: ProductDatabase): Router {
  const router = Router();

  router.post(
    [PRODUCT_PATH, IMAGE_PATH],
    urlencoded(),
    multer().any(),
    async (request, response, next) => {
      request.body ??= {};
      const { code = '', user_id: user, password }: FormFields = request.body;
      const entry = database.getEntry(code);
      recordWrite(entry, request);
      if (await applyFault(entry.fault, response)) return;
      if (user && !isEqual({ user, password }, OPEN_FOOD_FACTS_ACCOUNT)) {
        sendErrorPage(response, 403);
      } else next();
    },
  );

  router.post(PRODUCT_PATH, (request, response) => {
    const { code = '', user_id: user }: FormFields = request.body;
    if (!user) response.json({ status: 0, status_verbose: 'no user credentials' });
    else if (!isValidCode(code)) {
      response.json({ status: 0, status_verbose: 'no code or invalid code' });
    } else response.json(saveFields(database.getEntry(code), request.body));
  });

  router.post(IMAGE_PATH, async (request, response) => {
    const { code = '', imagefield }: FormFields = request.body;
    const file = getFiles(request).find(({ fieldname }) => fieldname === `imgupload_${imagefield}`);
    if (!isValidCode(code) || !imagefield) response.json({ status: 'status not ok' });
    else response.json(await saveImage(database.getEntry(code), file?.buffer));
  });

  return router;
}

function getFiles(request: Request): Express.Multer.File[] {
  return Array.isArray(request.files) ? request.files : [];
}

function recordWrite(entry: Entry, request: Request): void {
  entry.writes.push({
    path: request.path,
    headers: request.headers,
    fields: request.body,
    files: getFiles(request).map((file) => ({
      fieldName: file.fieldname,
      fileName: file.originalname,
      size: file.size,
    })),
  });
}

function saveFields(entry: Entry, form: FormFields): object {
  const product: ProductFields = {
    ...(entry.product ?? { lang: form.lc ?? 'en' }),
    ...pickBy(form, (_, name) => /^(lang|brands|product_name(_\w\w)?)$/.test(name)),
  };
  const mainName = form[`product_name_${product.lang}`];
  if (mainName !== undefined) product.product_name = mainName;
  if (form.add_brands) {
    const brands = `${product.brands ?? ''},${form.add_brands}`.split(',');
    product.brands = uniq(brands.map((brand) => brand.trim()).filter(Boolean)).join(', ');
  }

  if (isEqual(product, entry.product)) return { status: 0, status_verbose: 'not modified' };
  entry.product = product;
  return { status: 1, status_verbose: 'fields saved' };
}

async function saveImage(entry: Entry, image: Buffer | undefined): Promise<object> {
  const status = 'status not ok';
  if (!image) return { status, ...IMAGE_ERRORS.missing };
  const duplicateIndex = entry.uploads.findIndex((upload) => upload.length === image.length);
  if (duplicateIndex >= 0) {
    return { status, imgid: duplicateIndex + 1, error: 'This picture has already been sent.' };
  }
  const size = await sharp(image)
    .metadata()
    .catch(() => null);
  if (!size) return { status, ...IMAGE_ERRORS.unreadable };
  if (size.width < 640 && size.height < 160) return { status, ...IMAGE_ERRORS.tooSmall };

  entry.product ??= {};
  entry.uploads.push(image);
  return { status: 'status ok', imgid: entry.uploads.length };
}
