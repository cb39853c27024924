/** Addresses that belong to the API, and so are never answered with the app's page. */
export const API_PATH = /^\/(auth|reports|notices|documents|sync|health|openapi\.json)([/?]|$)/;
