import { buildCollection, buildProduct } from '../../../dev/testing/factories';
import { findOwnedProduct, listVariableMeasureCandidates } from './barcodeMatching';
import { parseBarcode } from './parseBarcode';

describe('findOwnedProduct', () => {
  it.each([
    ['a UPC-A code stored with a leading zero', '0737628064502', '737628064502'],
    ['the UPC-E reading of eight digits', '0065432000073', '06543273'],
    ['the EAN-8 reading of eight digits', '06543273', '06543273'],
  ])('finds %s', (_description, barcode, typedText) => {
    const product = buildProduct({ barcode });
    const collection = buildCollection({ products: [product] });

    expect(findOwnedProduct(collection, parseBarcode(typedText))).toBe(product);
  });

  it('does not match another pack of weighed goods', () => {
    const collection = buildCollection({ products: [buildProduct({ barcode: '2406024003177' })] });

    expect(findOwnedProduct(collection, parseBarcode('2406024004525'))).toBeUndefined();
  });
});

describe('listVariableMeasureCandidates', () => {
  it('lists the products with the same item number, most recently updated first', () => {
    const older = buildProduct({ barcode: '2406024003177', updatedAt: '2026-01-01T00:00:00.000Z' });
    const newer = buildProduct({ barcode: '2406021001992', updatedAt: '2026-06-01T00:00:00.000Z' });
    const otherItem = buildProduct({ barcode: '2406034003174' });
    const collection = buildCollection({ products: [older, otherItem, newer] });

    const candidates = listVariableMeasureCandidates(collection, parseBarcode('2406024004525'));

    expect(candidates).toEqual([newer, older]);
  });

  it('lists nothing for ordinary codes of one manufacturer', () => {
    const collection = buildCollection({ products: [buildProduct({ barcode: '4012345100013' })] });

    expect(listVariableMeasureCandidates(collection, parseBarcode('4012345100020'))).toEqual([]);
  });
});
