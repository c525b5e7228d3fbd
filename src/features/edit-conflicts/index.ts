export { ConflictSheet } from "./ConflictSheet";
export { useRevisionedSave, type SaveOptions } from "./useRevisionedSave";
