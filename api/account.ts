import { sessionSchema } from "@/domain/api/auth";
import { type SyncRequest, syncReplySchema } from "@/domain/api/sync";
import { callServer } from "./client";

export type Credentials = { email: string; password: string };

export function openSession(body: Credentials) {
	return callServer("/auth/session", { method: "POST", body, reply: sessionSchema });
}

export function closeSession(token: string) {
	return callServer("/auth/session", { method: "DELETE", token });
}

export function replacePassword(token: string, body: { password: string; newPassword: string }) {
	return callServer("/auth/password", { method: "POST", token, body });
}

export function removeAccount(token: string, password: string) {
	return callServer("/auth/account", { method: "DELETE", token, body: { password } });
}

export function sendChanges(token: string, body: SyncRequest) {
	return callServer("/sync", { method: "POST", token, body, reply: syncReplySchema });
}
