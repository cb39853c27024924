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
			/* What react-native-web's own elements start from, for those of device/. Any other style wins. */
			:where(.plain, .press, .box) { position: relative; box-sizing: border-box; border: 0 solid; text-align: start; }
			:where(.plain) { white-space: pre-wrap; overflow-wrap: break-word; }
			:where(.press, .box) { display: flex; flex-direction: column; flex-shrink: 0; align-items: stretch; }
			:where(.box) { align-content: flex-start; min-width: 0; min-height: 0; z-index: 0; text-align: inherit; }
			:where(.press) {
				margin: 0; padding: 0; background: none; font: inherit; cursor: pointer; touch-action: manipulation;
				transition: transform 160ms cubic-bezier(0.3, 1.5, 0.6, 1);
			}
			.press:disabled { cursor: default; }
			.press:enabled:active { transform: scale(0.97); }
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
