/** Input limits. Schemas and handlers refuse larger values with a message that names the limit. */
export const LIMITS = {
  basketLineCount: 100,
  lineQuantity: 20,
  lineNoteLength: 140,
  lineOptionCount: 100,
  placedOrdersPerCustomer: 5,
  /** The JSON size of an order's lines. A Firestore document holds 1 MiB. */
  orderBytes: 500_000,
  savedAddressCount: 20,
  categoryCount: 100,
  menuItemCount: 2000,
  optionGroupsPerItem: 20,
  optionsPerGroup: 50,
  platterSlotCount: 20,
  nameLength: 80,
  descriptionLength: 500,
  dealCodeLength: 30,
  pricePence: 999_999,
  photoBytes: 500_000,
  menuCsvBytes: 1_000_000,
} as const;
