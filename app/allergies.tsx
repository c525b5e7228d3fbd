export { SavedAllergiesScreen as default } from "@/features/account";
