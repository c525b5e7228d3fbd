export { AllergenInformation, AllergyWarning } from "./components/AllergenInformation";
export { AllergyBadge } from "./components/AllergyBadge";
export { AllergyPicker } from "./components/AllergyPicker";
export { AllergySheet } from "./components/AllergySheet";
export { CrossContaminationNotice } from "./components/CrossContaminationNotice";
export { useDeclaredAllergies } from "./hooks/useDeclaredAllergies";
