import type { Role } from "@/lib/api/types";

/** Where a link from a mail enters the app. */
export const LINK_ROUTE = "/open";

const PATH_PATTERN = /^(\/[A-Za-z0-9-]+)+$/;
const HOME_PATHS: Record<Role, string> = { filer: "/", advisor: "/queue", agent: "/inbox" };

export interface AppLink {
  /** The user whom the link was sent to. */
  accountId: string;
  path: string;
}

/** Any app or web page can send a link, and the router would open a path such as //host in the browser. */
export function parseLink({ account, path }: Record<string, unknown>): AppLink | null {
  const isValid = typeof account === "string" && typeof path === "string" && PATH_PATTERN.test(path);
  return isValid ? { accountId: account, path } : null;
}

export function getHomePath(role: Role | undefined): string {
  return role ? HOME_PATHS[role] : "/welcome";
}
