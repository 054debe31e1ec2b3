import { buildProduct } from '../../../dev/testing/factories';
import { getDisabledReason } from './getDisabledReason';

it.each([
  ['5901234123457', true, null],
  ['5901234123457', false, 'optedOut'],
  [null, false, 'noBarcode'],
  ['2406024003177', true, 'variableMeasure'],
])('for barcode %s and hasOptedIn %s returns %s', (barcode, hasOptedIn, expected) => {
  expect(getDisabledReason(buildProduct({ barcode }), hasOptedIn)).toBe(expected);
});
