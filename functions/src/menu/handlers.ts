export { getMenu, getStaffMenu } from "./getMenu";
