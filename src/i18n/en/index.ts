import auth from './auth.json';
import common from './common.json';
import contribution from './contribution.json';
import dataExport from './dataExport.json';
import detail from './detail.json';
import lookup from './lookup.json';
import premium from './premium.json';
import productForm from './productForm.json';
import products from './products.json';
import purchases from './purchases.json';
import rating from './rating.json';
import scanner from './scanner.json';
import settings from './settings.json';
import sync from './sync.json';
import tags from './tags.json';

export const en = {
  auth,
  common,
  contribution,
  dataExport,
  detail,
  lookup,
  premium,
  productForm,
  products,
  purchases,
  rating,
  scanner,
  settings,
  sync,
  tags,
};
