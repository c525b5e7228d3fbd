import type { CategoryDefinition } from "./definitions";
import { createSizeGroup, EXTRAS_GROUP, HEAT_GROUP, SAUCES_GROUP } from "./optionGroups";

export const NOODLES: CategoryDefinition = {
  name: "Noodles",
  items: [
    {
      name: "Chicken Chow Mein",
      description:
        "Egg noodles tossed over a fierce flame with chicken, peppers, beansprouts and spring onion.",
      pricePence: 850,
      allergens: ["gluten", "eggs", "sesame", "soya"],
      groups: [createSizeGroup(200), EXTRAS_GROUP],
    },
    {
      name: "Pad Thai",
      description: "Rice noodles with king prawns, egg, tamarind, crushed peanuts and lime.",
      pricePence: 950,
      tags: ["nuts"],
      allergens: ["crustaceans", "eggs", "fish", "peanuts", "soya"],
      groups: [EXTRAS_GROUP],
    },
    {
      name: "Singapore Noodles",
      description: "Curried vermicelli with king prawns, roast pork and peppers.",
      pricePence: 920,
      tags: ["spicy"],
      allergens: ["gluten", "crustaceans", "eggs", "mustard", "sesame", "soya"],
    },
    {
      name: "Vegetable Udon",
      description: "Thick noodles with broccoli, mushrooms and peppers in a sesame soy glaze.",
      pricePence: 820,
      tags: ["vegan"],
      allergens: ["gluten", "sesame", "soya"],
    },
  ],
};

export const RICE: CategoryDefinition = {
  name: "Rice",
  items: [
    {
      name: "Special Fried Rice",
      description: "King prawns, roast pork, egg and peas: a meal in itself.",
      pricePence: 840,
      allergens: ["gluten", "crustaceans", "eggs", "soya"],
      groups: [createSizeGroup(200), SAUCES_GROUP],
    },
    {
      name: "Egg Fried Rice",
      description: "Wok-fried with egg, garden peas and spring onion.",
      pricePence: 390,
      tags: ["vegetarian"],
      allergens: ["eggs", "soya"],
      groups: [SAUCES_GROUP],
    },
    {
      name: "Jasmine Rice",
      description: "Fragrant Thai rice, steamed until fluffy.",
      pricePence: 320,
      tags: ["vegan"],
      allergens: [],
    },
  ],
};

export const THAI_CURRIES: CategoryDefinition = {
  name: "Thai curries",
  items: [
    {
      name: "Thai Green Curry",
      description: "Chicken, green beans and sweet basil in green chilli and coconut milk.",
      pricePence: 980,
      tags: ["spicy"],
      allergens: ["crustaceans", "fish"],
      groups: [HEAT_GROUP],
    },
    {
      name: "Thai Red Curry",
      description: "Chicken, bamboo shoots and green beans in a rich red coconut sauce.",
      pricePence: 980,
      tags: ["spicy"],
      allergens: ["crustaceans", "fish"],
      groups: [HEAT_GROUP],
    },
    {
      name: "Massaman Curry",
      description: "Slow-cooked beef and potato with cinnamon, coconut and roasted peanuts.",
      pricePence: 1050,
      tags: ["nuts"],
      allergens: ["crustaceans", "fish", "peanuts"],
    },
  ],
};

export const WOK_DISHES: CategoryDefinition = {
  name: "Wok dishes",
  items: [
    {
      name: "Crispy Chilli Beef",
      description: "Crunchy strips of beef and carrot in a sticky chilli glaze, with sesame.",
      pricePence: 990,
      tags: ["spicy"],
      allergens: ["gluten", "eggs", "sesame", "soya"],
    },
    {
      name: "Sweet and Sour Chicken",
      description: "Battered chicken with pineapple and peppers, Hong Kong style.",
      pricePence: 890,
      allergens: ["gluten", "eggs", "sesame", "sulphites"],
    },
    {
      name: "Kung Pao Chicken",
      description: "Diced chicken, roasted peanuts, peppers and dried Sichuan chillies.",
      pricePence: 920,
      tags: ["spicy", "nuts"],
      allergens: ["gluten", "peanuts", "sesame", "soya"],
    },
    {
      name: "Beef in Black Bean Sauce",
      description: "Tender beef with peppers, onion and fermented black beans.",
      pricePence: 960,
      allergens: ["gluten", "molluscs", "sesame", "soya"],
    },
  ],
};
