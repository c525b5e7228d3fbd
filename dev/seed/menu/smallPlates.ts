import type { CategoryDefinition } from "./definitions";
import { SAUCES_GROUP } from "./optionGroups";

export const STARTERS: CategoryDefinition = {
  name: "Starters",
  items: [
    {
      name: "Spring Rolls",
      description: "Four crisp rolls of cabbage, carrot and glass noodles, with sweet chilli dip.",
      pricePence: 480,
      tags: ["vegan"],
      allergens: ["gluten", "soya"],
      groups: [SAUCES_GROUP],
    },
    {
      name: "Chicken Satay",
      description: "Chargrilled skewers with peanut sauce, cucumber and lime.",
      pricePence: 690,
      allergens: ["peanuts", "soya"],
    },
    {
      name: "Sesame Prawn Toast",
      description: "Golden triangles of minced prawn under a sesame crust.",
      pricePence: 560,
      allergens: ["gluten", "crustaceans", "eggs", "sesame"],
    },
    {
      name: "Salt and Pepper Tofu",
      description: "Crisp tofu tossed with fresh chilli, garlic and spring onion.",
      pricePence: 590,
      tags: ["vegan", "spicy"],
      allergens: ["soya"],
    },
    {
      name: "Prawn Crackers",
      description: "Light, crunchy and fried today, with sweet chilli dip.",
      pricePence: 250,
      allergens: ["crustaceans"],
    },
    {
      name: "Sharing Platter",
      description: "Any four starters. Feeds three or four.",
      pricePence: 1950,
      allergens: [],
      platterSlots: 4,
      groups: [
        {
          name: "Dishes",
          minSelect: 4,
          maxSelect: 4,
          options: [
            { name: "Spring Rolls" },
            { name: "Chicken Satay" },
            { name: "Sesame Prawn Toast", priceDeltaPence: 100 },
            { name: "Salt and Pepper Tofu" },
          ],
        },
      ],
    },
  ],
};

export const DIM_SUM: CategoryDefinition = {
  name: "Dim sum",
  items: [
    {
      name: "Har Gau",
      description: "Four steamed king prawn dumplings with bamboo shoots.",
      pricePence: 620,
      allergens: ["gluten", "crustaceans", "sesame"],
    },
    {
      name: "Vegetable Gyoza",
      description: "Pan-fried, with cabbage, shiitake and a chilli soy dip.",
      pricePence: 560,
      tags: ["vegan", "spicy"],
      allergens: ["gluten", "sesame", "soya"],
    },
    {
      name: "Char Siu Bao",
      description: "Three fluffy buns filled with honey roast pork.",
      pricePence: 580,
      allergens: ["gluten", "molluscs", "sesame", "soya"],
    },
    {
      name: "Siu Mai",
      description: "Five open pork and prawn dumplings, topped with roe.",
      pricePence: 590,
      allergens: ["gluten", "crustaceans", "eggs", "fish", "sesame", "soya"],
    },
    {
      name: "Dim Sum Platter",
      description: "Any three of our dim sum, made to order. Feeds two or three.",
      pricePence: 1590,
      allergens: [],
      platterSlots: 3,
      groups: [
        {
          name: "Dishes",
          minSelect: 3,
          maxSelect: 3,
          options: [
            { name: "Har Gau" },
            { name: "Siu Mai" },
            { name: "Char Siu Bao" },
            { name: "Vegetable Gyoza" },
          ],
        },
      ],
    },
  ],
};

export const SOUPS: CategoryDefinition = {
  name: "Soups",
  items: [
    {
      name: "Tom Yum Soup",
      description: "Hot and sour broth with king prawns, mushrooms, lemongrass and lime.",
      pricePence: 600,
      tags: ["spicy"],
      allergens: ["crustaceans", "fish"],
    },
    {
      name: "Wonton Soup",
      description: "Hand-folded pork and prawn wontons in a clear chicken broth.",
      pricePence: 520,
      allergens: ["celery", "gluten", "crustaceans", "eggs", "sesame", "soya"],
    },
    {
      name: "Chicken Sweetcorn Soup",
      description: "Thick and silky, with shredded chicken and ribbons of egg.",
      pricePence: 440,
      allergens: ["celery", "eggs"],
    },
  ],
};

export const DRINKS: CategoryDefinition = {
  name: "Drinks",
  items: [
    {
      name: "Thai Iced Tea",
      description: "Spiced black tea over ice, swirled with sweet milk.",
      pricePence: 350,
      tags: ["vegetarian"],
      allergens: ["milk"],
    },
    {
      name: "Jasmine Tea",
      description: "Loose-leaf green tea scented with jasmine blossom.",
      pricePence: 240,
      tags: ["vegan"],
      allergens: [],
    },
  ],
};
