import { z } from "zod";
import { callServer, serverUrl } from "./client";

const { env } = process;

beforeEach(() => {
	process.env = { ...env, NODE_ENV: "production", EXPO_PUBLIC_SERVER_URL: "https://school.test/" };
});

afterEach(() => {
	process.env = env;
	jest.useRealTimers();
});

test.each(["https://school.test", "http://localhost:8787", "http://127.0.0.1", "http://[::1]:80"])(
	"a release build calls %s",
	(address) => {
		process.env.EXPO_PUBLIC_SERVER_URL = `${address}/`;
		expect(serverUrl("/sync")).toBe(`${address}/sync`);
	},
);

test.each(["http://school.test", "http://localhost.school.test", "school.test"])(
	"a release build refuses %s",
	(address) => {
		process.env.EXPO_PUBLIC_SERVER_URL = address;
		expect(() => serverUrl("/sync")).toThrow("HTTPS");
	},
);

test("an installed app without an address says so", () => {
	process.env.EXPO_PUBLIC_SERVER_URL = "";
	expect(() => serverUrl("/sync")).toThrow("without the address");
});

test.each([
	["unreachable", () => Promise.reject(new TypeError("Network request failed"))],
	["unreachable", async () => new Response("", { status: 502 })],
	["unreachable", async () => new Response("<h1>File not found</h1>", { status: 404 })],
	["unreachable", async () => new Response("<h1>Not allowed</h1>", { status: 405 })],
	["unreachable", async () => new Response("<h1>Unsupported method</h1>", { status: 501 })],
	["refused", async () => Response.json({}, { status: 404 })],
	["unexpected", async () => new Response("<html>Log in to the Wi-Fi</html>")],
	["unexpected", async () => new Response("{}")],
])("a failure is typed as %s", async (kind, answer) => {
	globalThis.fetch = answer;
	await expect(callServer("/notices", { reply: z.array(z.string()) })).rejects.toMatchObject({
		kind,
	});
});

test("a page from something in between is not taken for a 204", async () => {
	globalThis.fetch = async () => new Response("<html>Log in to the Wi-Fi</html>");
	await expect(callServer("/auth/account", { method: "DELETE" })).rejects.toMatchObject({
		kind: "unexpected",
	});
});

test("a call that gets no answer gives up", async () => {
	jest.useFakeTimers();
	globalThis.fetch = (_url, { signal }) =>
		new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
	const call = callServer("/notices");
	jest.runAllTimers();
	await expect(call).rejects.toMatchObject({ kind: "slow" });
});
