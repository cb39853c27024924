"use dom";

import type { DOMProps } from "expo/dom";
import type { PDFDocumentProxy, RenderTask } from "pdfjs-dist";
import { type CSSProperties, useEffect, useLayoutEffect, useRef, useState } from "react";
import { useSteadyHandler } from "@/device/useSteadyHandler";
import type { Pagination } from "@/domain/documents/pages";
import { drawPage, openPdf, textOf } from "./pdfjs";

/** At zoom 1 a page fills the frame, up to this width. */
const FIT_WIDTH = 960;

type Props = {
	dom?: DOMProps;
	sizeBytes: number;
	page: number | null;
	zoom: number;
	label: string;
	read: (begin: number, end: number) => Promise<string>;
	onOpened: (pagination: Pagination) => Promise<void>;
	onFailed: () => Promise<void>;
};

/** One page of a PDF. On a tablet this runs in a web view, so its props cross a bridge as JSON. */
export default function PdfCanvas({
	sizeBytes,
	page,
	zoom,
	label,
	read,
	onOpened,
	onFailed,
}: Props) {
	const frame = useRef<HTMLElement>(null);
	const paper = useRef<HTMLDivElement>(null);
	const [pdf, setPdf] = useState<PDFDocumentProxy>();
	const [frameWidth, setFrameWidth] = useState(0);
	const [drawn, setDrawn] = useState<{ page: number; text: string }>();
	// The file stays the same for the component's life, while the bridge makes a new function for each render.
	const [readPiece] = useState(() => read);
	const opened = useSteadyHandler(onOpened);
	const failed = useSteadyHandler(onFailed);
	const width = Math.min(frameWidth, FIT_WIDTH) * zoom;

	useLayoutEffect(() => {
		const observer = new ResizeObserver(([entry]) => setFrameWidth(entry?.contentRect.width ?? 0));
		if (frame.current) observer.observe(frame.current);
		return () => observer.disconnect();
	}, []);

	useEffect(() => {
		let current = true;
		const opening = openPdf(sizeBytes, readPiece, () => current && failed());
		opening
			.then(async (task) => {
				const document = await task.promise;
				const labels = await document.getPageLabels();
				if (!current) return;
				setPdf(document);
				opened({ count: document.numPages, labels });
			})
			.catch(() => current && failed());
		return () => {
			current = false;
			opening.then((task) => task.destroy()).catch(console.warn);
		};
	}, [sizeBytes, readPiece, opened, failed]);

	useEffect(() => {
		if (!pdf || !page || width === 0) return;
		let current = true;
		let drawing: RenderTask | undefined;
		pdf
			.getPage(page)
			.then(async (source) => {
				if (!current) return;
				const canvas = document.createElement("canvas");
				canvas.style.cssText = "display:block;width:100%";
				drawing = drawPage(source, canvas, width);
				const [text] = await Promise.all([textOf(source), drawing.promise]);
				if (!current) return;
				paper.current?.replaceChildren(canvas);
				setDrawn({ page, text });
				source.cleanup();
			})
			.catch(() => current && failed());
		return () => {
			current = false;
			drawing?.cancel();
		};
	}, [pdf, page, width, failed]);

	useLayoutEffect(() => {
		if (page) frame.current?.scrollTo({ top: 0 });
	}, [page]);

	useLayoutEffect(() => {
		if (zoom > 1) frame.current?.scrollTo({ left: (width - frameWidth) / 2 });
	}, [zoom, width, frameWidth]);

	// The last page is hidden while the next is drawn, so that it never stands under the wrong number.
	const ready = drawn?.page === page;
	return (
		// biome-ignore lint/a11y/noNoninteractiveTabindex: the keyboard must be able to scroll it
		<section ref={frame} tabIndex={0} aria-label={label} aria-busy={!ready} style={styles.frame}>
			<div ref={paper} aria-hidden style={{ width, margin: "0 auto", opacity: ready ? 1 : 0 }} />
			<p style={styles.spoken}>{ready && drawn.text}</p>
		</section>
	);
}

const styles = {
	frame: { position: "absolute", inset: 0, overflowX: "auto", overflowY: "scroll", padding: 8 },
	spoken: { position: "absolute", top: 0, width: 1, height: 1, overflow: "hidden", opacity: 0 },
} satisfies Record<string, CSSProperties>;
