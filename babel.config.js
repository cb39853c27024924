module.exports = {
	// On the web every import is lazy, default imports and re-exports too, which Metro's inline requires leave out.
	presets: [
		[
			"babel-preset-expo",
			{ web: { lazyImports: () => true, disableImportExportTransform: false } },
		],
	],
};
