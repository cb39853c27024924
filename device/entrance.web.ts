/** The animation itself is in public/index.html, so no script runs for it. */
export const entrance: object = { dataSet: { entrance: "" } };
