/** Runs a command, and ends a failed one with its message alone. DEBUG=1 adds the stack. */
export function runCommand(main: () => Promise<unknown>): void {
	// A reader such as `head` may close the pipe early.
	process.stdout.on("error", () => process.exit(0));
	main().catch((error: Error) => {
		console.error(process.env.DEBUG ? error : error.message);
		process.exitCode = 1;
	});
}
