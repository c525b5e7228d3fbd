const tokens = require("./src/ui/theme/tokens.json");

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function createColorVariables(palette) {
  return mapEntries(palette, ([name, value]) => [`--color-${name}`, value]);
}

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [`${__dirname}/app/**/*.tsx`, `${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    // Replaces Tailwind's palette, so that components can use only the tokens.
    colors: {
      transparent: "transparent",
      // Tailwind's base styles colour placeholders with this entry.
      gray: { 400: "var(--color-muted)" },
      ...mapEntries(tokens.colors.light, ([name]) => [name, `var(--color-${name})`]),
    },
    extend: {
      fontFamily: tokens.fontFamily,
      fontSize: tokens.fontSize,
      borderRadius: tokens.borderRadius,
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": createColorVariables(tokens.colors.light),
        "@media (prefers-color-scheme: dark)": {
          ":root": createColorVariables(tokens.colors.dark),
        },
      }),
  ],
};
