import { ExtensionStorage } from "@bacons/apple-targets";
import { Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
	containerBackground,
	font,
	foregroundStyle,
	minimumScaleFactor,
	widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import Constants from "expo-constants";
import { createURL } from "expo-linking";
import { createWidget } from "expo-widgets";
import type { DueNotice } from "@/domain/study/dueNotice";

/** The widget gallery's placeholder has no props. */
type Props = Partial<DueNotice & { url: string }>;

/** It runs in the extension, as text, so it can use only its props and SwiftUI: not the palette. */
function DueWidget(props: Props) {
	"widget";
	return (
		<VStack
			alignment="leading"
			spacing={4}
			modifiers={[
				foregroundStyle("#ffffff"),
				containerBackground("#1769aa", "widget"),
				...(props.url ? [widgetURL(props.url)] : []),
			]}
		>
			<Text modifiers={[font({ size: 13, weight: "semibold" })]}>{props.airplane ?? ""}</Text>
			<Spacer />
			<Text modifiers={[font({ size: 22, weight: "bold" }), minimumScaleFactor(0.6)]}>
				{props.title ?? ""}
			</Text>
			<Text modifiers={[font({ size: 13 })]}>{props.hint ?? ""}</Text>
		</VStack>
	);
}

export async function showInWidget(forecast: DueNotice[]): Promise<void> {
	const url = createURL("review");
	createWidget<Props>("Due", DueWidget).updateTimeline(
		forecast.map((notice) => ({ date: new Date(notice.at), props: { ...notice, url } })),
	);
	// For targets/due-intent, which answers Siri without starting the app.
	const group = `group.${Constants.expoConfig?.ios?.bundleIdentifier}`;
	new ExtensionStorage(group).set("dueForecast", JSON.stringify(forecast));
}
