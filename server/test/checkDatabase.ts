export { requireDatabaseServer as setup } from "../dev/localDatabase.ts";
