import type { Client } from "./client";
import type { Credentials, Schemas, Session } from "./types";

export function createAccount(client: Client, credentials: Credentials): Promise<Session> {
  return client.post("/auth/signup", credentials);
}

export function createSession(client: Client, credentials: Credentials): Promise<Session> {
  return client.post("/auth/login", credentials);
}

export function revokeSession(client: Client): Promise<void> {
  return client.post("/auth/logout");
}

export function saveMailLanguage(client: Client, language: Schemas["LanguageRequest"]["language"]): Promise<void> {
  return client.put("/me/language", { language });
}
