import type { ImageSourcePropType } from "react-native";

type Context = (folder: string) => (file: string) => ImageSourcePropType;

/** A handbook figure that the content build copied into the bundle. */
export function pictureFile(name: string): ImageSourcePropType {
	return (require as unknown as { context: Context }).context("../generated/pictures")(`./${name}`);
}
