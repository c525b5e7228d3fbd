export { deleteAccount } from "./deleteAccount";
export { getProfile, updateProfile } from "./profile";
