/** The most characters that the server accepts in each text field. */
export const MAX_LENGTHS = {
  product: {
    name: 120,
    brand: 80,
    notes: 2000,
    ingredientsText: 10_000,
    packageQuantity: 40,
    imageUrlRemote: 2000,
  },
  tag: { name: 30 },
  purchase: { store: 60, quantityLabel: 40 },
};

export const MAX_TAGS_PER_PRODUCT = 100;
