import type { Client } from "./client";
import type { Credentials, Session } from "./types";

export function createAccount(client: Client, credentials: Credentials): Promise<Session> {
  return client.post("/auth/signup", credentials);
}

export function createSession(client: Client, credentials: Credentials): Promise<Session> {
  return client.post("/auth/login", credentials);
}

export function revokeSession(client: Client): Promise<void> {
  return client.post("/auth/logout");
}
