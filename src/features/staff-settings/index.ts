export { PauseSheet } from "./components/PauseSheet";
export { SetupReminder } from "./components/SetupReminder";
