import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { gzipSync } from "node:zlib";

/** A body, or a status to answer with. */
export type Answer = string | Uint8Array | number;

/** A loopback stand-in for the eCFR and the FAA, which refuse default agents and uncompressed requests. */
export async function startPublisher(answer: (path: string) => Answer | undefined) {
	const requests: string[] = [];
	const server = createServer(({ url = "", method, headers }, response) => {
		if (method === "HEAD") return response.end();
		requests.push(url);
		const refusal =
			(headers["user-agent"] === "node" && 403) ||
			(!headers["accept-encoding"]?.includes("gzip") && 406);
		const body = refusal || (answer(url) ?? 404);
		if (typeof body === "number") return response.writeHead(body).end();
		return response.writeHead(200, { "Content-Encoding": "gzip" }).end(gzipSync(body));
	});
	await new Promise<void>((done) => server.listen(0, "127.0.0.1", done));
	return {
		origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		requests,
		stop: () => new Promise((done) => server.close(done).closeAllConnections()),
	};
}
