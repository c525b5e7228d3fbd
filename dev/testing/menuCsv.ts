const ITEMS_PER_CATEGORY = 20;

/** Returns a valid menu file of `rowCount` dishes. */
export function generateMenuCsv(rowCount: number): string {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const categoryNumber = Math.floor(index / ITEMS_PER_CATEGORY) + 1;
    return `Section ${categoryNumber},Dish ${index + 1},£7.20,"Wok-fried with peppers, onion and garlic.",spicy,"gluten, soya"`;
  });
  return ["Category,Name,Price,Description,Tags,Allergens", ...rows].join("\n");
}
