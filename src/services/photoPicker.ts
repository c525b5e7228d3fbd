export type PhotoPicker = object;

export function createPhotoPicker(): PhotoPicker {
  return {};
}
