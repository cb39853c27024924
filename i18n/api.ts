const refusals: Record<number, string> = {
	401: "Sign in to go on.",
	413: "That is more than the school's server accepts.",
	429: "Too many tries. Wait a few minutes, then try again.",
};

export const apiText = {
	noServer: "This copy of the app was built without the address of the school's server.",
	insecure: "The address of the school's server does not use HTTPS, so nothing was sent.",
	unreachable: "The school's server could not be reached.",
	slow: "The school's server took too long to answer.",
	unexpected: "The school's server gave an answer that this version of the app cannot read.",
	refused: (status = 0) =>
		refusals[status] ?? `The school's server could not do that (error ${status}).`,
};
