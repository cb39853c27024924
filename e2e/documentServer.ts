import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, request, type ServerResponse } from "node:http";
import { createInterface } from "node:readline";
import { serverEnvironment } from "./accounts";

/**
 * The real server over a documents folder of the test's own and the shared accounts, behind a proxy
 * that can spoil the next download: `fault` is given its bytes and the response to write them to.
 */
export async function startDocumentServer(folder) {
	const backend = spawn(process.execPath, ["--import", "tsx", "server/main.ts"], {
		env: {
			...process.env,
			...serverEnvironment,
			HOST: "127.0.0.1",
			PORT: "0",
			DOCUMENTS_DIR: folder,
		},
		stdio: ["ignore", "pipe", "inherit"],
	});
	const [listening] = await once(createInterface(backend.stdout), "line");
	const origin = listening.slice(listening.indexOf("http"));

	let nextFault: ((bytes: Buffer, response: ServerResponse) => void) | undefined;
	const proxy = createServer((incoming, response) => {
		const { url, method, headers } = incoming;
		const forwarded = request(origin + url, { method, headers }, async (answer) => {
			response.writeHead(answer.statusCode, answer.headers);
			if (!nextFault || !url.startsWith("/documents/")) return void answer.pipe(response);
			const fault = nextFault;
			nextFault = undefined;
			fault(Buffer.concat(await answer.toArray()), response);
		});
		incoming.pipe(forwarded.on("error", () => response.destroy()));
	});
	await once(proxy.listen(0, "127.0.0.1"), "listening");

	return {
		origin: `http://127.0.0.1:${proxy.address().port}`,
		spoilNextDownload: (fault) => {
			nextFault = fault;
		},
		stop: () => {
			proxy.close().closeAllConnections();
			backend.kill();
		},
	};
}
