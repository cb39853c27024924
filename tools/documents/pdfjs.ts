import type { PDFDocumentLoadingTask, PDFPageProxy, RenderTask } from "pdfjs-dist";

const CHUNK_BYTES = 256 * 1024;

/** iOS draws nothing on a canvas of more than 16 million pixels. */
const MAX_PIXELS = 16e6;

const vendor = (name: string) =>
	new URL(`${process.env.EXPO_BASE_URL || "/"}vendor/pdf/${name}`, location.href).href;

/** Opens a PDF by asking for only the pieces that a page needs. pdf.js comes from public/, outside the bundle. */
export async function openPdf(
	sizeBytes: number,
	readBase64: (begin: number, end: number) => Promise<string>,
	onReadFailure: () => void,
): Promise<PDFDocumentLoadingTask> {
	const pdfjs: typeof import("pdfjs-dist") = await import(/* @metro-ignore */ vendor("pdf.js"));
	pdfjs.GlobalWorkerOptions.workerSrc = vendor("worker.js");
	const range = new pdfjs.PDFDataRangeTransport(sizeBytes, null);
	range.requestDataRange = (begin, end) => {
		readBase64(begin, end)
			.then((piece) =>
				range.onDataRange(
					begin,
					Uint8Array.from(atob(piece), (byte) => byte.charCodeAt(0)),
				),
			)
			.catch(onReadFailure);
	};
	return pdfjs.getDocument({
		range,
		rangeChunkSize: CHUNK_BYTES,
		disableAutoFetch: true,
		disableStream: true,
		isEvalSupported: false,
		standardFontDataUrl: vendor("fonts/"),
		wasmUrl: vendor("wasm/"),
	});
}

/** Draws a page on a canvas that will be shown `width` points wide. */
export function drawPage(page: PDFPageProxy, canvas: HTMLCanvasElement, width: number): RenderTask {
	const natural = page.getViewport({ scale: 1 });
	const sharp = (width * devicePixelRatio) / natural.width;
	const scale = Math.min(sharp, Math.sqrt(MAX_PIXELS / (natural.width * natural.height)));
	const viewport = page.getViewport({ scale });
	canvas.width = viewport.width;
	canvas.height = viewport.height;
	return page.render({ canvas, viewport });
}

export async function textOf(page: PDFPageProxy): Promise<string> {
	const { items } = await page.getTextContent();
	return items.map((item) => ("str" in item ? item.str + (item.hasEOL ? "\n" : "") : "")).join("");
}
