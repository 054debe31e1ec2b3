export { expect } from '@playwright/test';

export type { Device } from './device';
export { generateEmail, test } from './fixtures';
export { buildSampleRecords, buildSampleProduct } from './sampleRecords';
export { buildProduct, buildPurchase, buildTag } from '../../dev/testing/factories';
export { SAMPLE_PRODUCTS } from '../../dev/sample-data/sampleProducts';
export type { Account } from '../../dev/stack/accounts';
export { generateBarcode } from '../../dev/stand-ins/open-food-facts/client';
