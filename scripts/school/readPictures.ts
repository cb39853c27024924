import { cpSync, mkdirSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import type { Picture } from "@/domain/procedures/pictures";
import { sourcePath } from "@/scripts/shared/paths";
import type { Problems } from "@/scripts/shared/problems";
import { readCsv } from "@/scripts/shared/readCsv";
import type { GuideEntry } from "./readGuide";

const COLUMNS = ["file", "handbook", "edition", "figure", "caption", "width", "height"];

/** An Android build knows a picture only by this, and keeps one of any two that share it. */
const androidName = (file: string) => file.toLowerCase().replace(/\.\w+$|\W/g, "");

/** The handbook figures that the guide shows. They are optional: with no catalogue there are none. */
export function readPictures(guide: GuideEntry[], problems: Problems): Record<string, Picture> {
	const catalogue = sourcePath("figures", "figures.csv");
	if (!catalogue) return {};
	const { rows } = readCsv(catalogue, COLUMNS, problems);
	const pictures: Record<string, Picture> = {};
	for (const { procedure, placeOf } of guide) {
		for (const [index, name] of procedure.pictures.entries()) {
			const row = rows.find(({ cell }) => cell("file") === name);
			if (!row || !/^[\w.-]+\.(jpe?g|png)$/.test(name) || !sourcePath("figures", name)) {
				problems.error(
					placeOf("pictures", index),
					`"${name}" is not a JPEG or PNG listed in ${catalogue}`,
				);
				continue;
			}
			const twin = Object.keys(pictures).find(
				(other) => other !== name && androidName(other) === androidName(name),
			);
			if (twin) {
				problems.error(
					placeOf("pictures", index),
					`"${name}" and "${twin}" are one name on Android: rename one by a letter or a digit`,
				);
			}
			const { cell, place } = row;
			const [width, height] = [Number(cell("width")), Number(cell("height"))];
			if (!(width > 0 && height > 0))
				problems.error(place, "width and height must be numbers of pixels");
			const credit = [
				cell("handbook"),
				cell("edition"),
				cell("figure") && `figure ${cell("figure")}`,
			];
			pictures[name] = {
				caption: cell("caption"),
				credit: credit.filter(Boolean).join(", "),
				width,
				height,
			};
		}
	}
	return pictures;
}

export function copyPictures(names: string[], folder: string): void {
	mkdirSync(folder, { recursive: true });
	for (const old of readdirSync(folder)) if (!names.includes(old)) rmSync(join(folder, old));
	for (const name of names) {
		rmSync(join(folder, name), { force: true });
		cpSync(sourcePath("figures", name) ?? name, join(folder, name));
	}
}
