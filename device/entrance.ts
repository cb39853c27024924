/** Props for a page whose first sections fade in. On a device the navigator's own transition brings a page in. */
export const entrance: object = {};
