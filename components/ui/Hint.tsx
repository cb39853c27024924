import AppText from "./AppText";

/** The muted line that goes with a label or a title. With no text it takes no room. */
export default function Hint({ text, centered }: { text?: string; centered?: boolean }) {
	if (!text) return null;
	return (
		<AppText variant="small" color="muted" centered={centered}>
			{text}
		</AppText>
	);
}
