import { FUNCTIONS_REGION } from "@/domain/api";

type Configuration = {
  firebaseOptions: { apiKey: string; projectId: string };
  functionsUrl: string;
};

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`Missing environment variable: name=${name}. See .env.example.`);
  return value;
}

/** Expo inlines `process.env.EXPO_PUBLIC_*` at build time, so each is written out in full. */
export function readConfiguration(): Configuration {
  const apiKey = requireVariable(
    "EXPO_PUBLIC_FIREBASE_API_KEY",
    process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  );
  const projectId = requireVariable(
    "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  );
  return {
    firebaseOptions: { apiKey, projectId },
    functionsUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
  };
}

export function readMapboxToken(): string | null {
  return process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null;
}
