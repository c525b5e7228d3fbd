import { createFileSharing, type FileSharing } from "@/services/fileSharing";

export function createDevFileSharing(): FileSharing {
  return createFileSharing();
}
