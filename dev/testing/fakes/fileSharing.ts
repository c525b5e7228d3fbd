import type { FileSharing } from "@/services/fileSharing";

export function createFakeFileSharing(): FileSharing {
  return { shareCsvFile: jest.fn(async () => undefined) };
}
