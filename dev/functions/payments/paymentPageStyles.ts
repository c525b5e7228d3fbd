import tokens from "@/ui/theme/tokens.json";
import { readFileSync } from "node:fs";

function declareFont(family: string, weight: number, fontPath: string): string {
  const source = `data:font/ttf;base64,${readFileSync(fontPath, "base64")}`;
  return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(${source}); }`;
}

function declareColors(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(" ");
}

/** Returns a self-contained style sheet with the app's fonts and colour tokens. */
export function createStyleSheet(): string {
  const fontFaces = [
    declareFont(
      "Figtree",
      400,
      require.resolve("@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf"),
    ),
    declareFont(
      "Figtree",
      600,
      require.resolve("@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf"),
    ),
    declareFont(
      "Bricolage",
      700,
      require.resolve("@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf"),
    ),
  ];
  return `
    ${fontFaces.join("\n")}
    :root { color-scheme: light dark; ${declareColors(tokens.colors.light)} }
    @media (prefers-color-scheme: dark) { :root { ${declareColors(tokens.colors.dark)} } }

    * { box-sizing: border-box; margin: 0; }
    body {
      display: flex; flex-direction: column; min-height: 100dvh;
      background: var(--background); color: var(--foreground); font: 1rem/1.375 Figtree, sans-serif;
    }
    header {
      padding: 10px 16px; background: var(--warning-tint); color: var(--warning);
      font-size: 0.875rem; text-align: center;
    }
    main, form { display: flex; flex: 1; flex-direction: column; }
    form { gap: 12px; width: 100%; max-width: 440px; margin: 0 auto; padding: 24px 16px 12px; }
    h1 { font: 700 1.875rem/1.27 Bricolage, sans-serif; }
    strong { font-weight: 600; }
    p, small { color: var(--muted); }
    small { display: block; font-size: 0.875rem; }
    svg { flex: none; }

    .summary { display: flex; align-items: center; gap: 16px; }
    .message { display: grid; justify-items: center; gap: 12px; margin: auto 0; padding: 24px 0; text-align: center; }
    .divider { display: flex; align-items: center; gap: 12px; font-size: 0.875rem; }
    .divider::before, .divider::after { content: ""; flex: 1; border-top: 1px solid var(--border); }

    fieldset { display: grid; gap: 8px; min-width: 0; padding: 0; border: 0; }
    legend { margin-bottom: 8px; padding: 0; font: 700 1.125rem/1.33 Bricolage, sans-serif; }
    label {
      display: flex; align-items: center; gap: 12px; padding: 10px 12px; cursor: pointer;
      border: 1px solid var(--border); border-radius: 12px; background: var(--surface);
    }
    label:has(:checked) { border-color: var(--brand); background: var(--brand-tint); }
    input { flex: none; width: 20px; height: 20px; margin-left: auto; accent-color: var(--brand); }
    .card {
      flex: none; width: 48px; padding: 14px 5px 2px 0; border-radius: 6px; text-align: right;
      background: linear-gradient(var(--outline) 0 0) 0 5px / 100% 5px no-repeat var(--primary);
      color: var(--on-primary); font-size: 12px; font-weight: 600;
    }

    button {
      display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 54px;
      border: 1px solid var(--outline); border-radius: 14px; background: none; color: inherit;
      font: inherit; font-weight: 600; cursor: pointer;
    }
    button:active { opacity: 0.7; }
    button.primary { border: 0; background: var(--primary); color: var(--on-primary); }
    button.text { min-height: 44px; margin-top: auto; border: 0; color: var(--muted); }
    .message ~ button.text { margin-top: 0; }
    .summary + p { margin-bottom: 8px; }`;
}
