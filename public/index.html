<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8">
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
		<title>%WEB_TITLE%</title>
		<style>
			html, body, #root { height: 100%; margin: 0; }
			body { overflow: hidden; }
			#root { display: flex; }
			/* A covered screen keeps its layout. Without it a list's rows measure nothing, and it draws them all. */
			/* biome-ignore lint/complexity/noImportantStyles: the navigator sets an inline style */
			#root [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
			/* A page's first sections fade down. They start half shown, so they can be read on the first frame. */
			@keyframes entrance { from { opacity: 0.5; transform: translateY(-6px); } }
			@media (prefers-reduced-motion: no-preference) {
				[data-entrance] > * > :nth-child(-n + 4) { animation: entrance 180ms ease-out; }
			}
			@media (prefers-color-scheme: dark) { body { background: #091017; } }
		</style>
	</head>
	<body>
		<noscript>This app needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
