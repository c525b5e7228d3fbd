export type FileSharing = object;

export function createFileSharing(): FileSharing {
  return {};
}
