import { TERMS_VERSION } from "@/lib/account/terms";

import type { Client } from "./client";
import type { Credentials, Device, Schemas, Session, User } from "./types";

export function createAccount(client: Client, credentials: Credentials): Promise<Session> {
  return client.post("/auth/signup", { ...credentials, termsVersion: TERMS_VERSION });
}

export function createSession(client: Client, credentials: Credentials): Promise<Session> {
  return client.post("/auth/login", credentials);
}

export function revokeSession(client: Client): Promise<void> {
  return client.post("/auth/logout");
}

export function fetchUser(client: Client): Promise<User> {
  return client.get("/me");
}

export function saveProfile(client: Client, body: Schemas["UpdateProfileRequest"]): Promise<User> {
  return client.patch("/me", body);
}

export function saveMailLanguage(client: Client, language: Schemas["LanguageRequest"]["language"]): Promise<void> {
  return client.put("/me/language", { language });
}

export function changePassword(client: Client, body: Schemas["ChangePasswordRequest"]): Promise<void> {
  return client.put("/me/password", body);
}

export function requestPasswordReset(client: Client, email: string): Promise<void> {
  return client.post("/auth/password-reset", { email });
}

export function resetPassword(client: Client, body: Schemas["ResetPasswordRequest"]): Promise<Session> {
  return client.post("/auth/password-reset/confirm", body);
}

export function requestEmailChange(client: Client, body: Schemas["EmailChangeRequest"]): Promise<void> {
  return client.post("/me/email-change", body);
}

export function changeEmail(client: Client, code: string): Promise<User> {
  return client.post("/me/email-change/confirm", { code });
}

export function fetchDevices(client: Client): Promise<Device[]> {
  return client.get("/me/devices");
}

export function revokeDevice(client: Client, id: string): Promise<void> {
  return client.delete(`/me/devices/${id}`);
}

export function revokeOtherDevices(client: Client): Promise<void> {
  return client.delete("/me/devices");
}
