/** A handbook figure that the build found, by its file name. */
export type Picture = { caption: string; credit: string; width: number; height: number };
