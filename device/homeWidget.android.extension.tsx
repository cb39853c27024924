// The library calls widget components as plain functions, which React Compiler's hooks would break.
"use no memo";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { createURL } from "expo-linking";
import {
	FlexWidget,
	type HexColor,
	registerWidgetTaskHandler,
	requestWidgetUpdate,
	TextWidget,
	type WidgetRepresentation,
} from "react-native-android-widget";
import { corner, space } from "@/constants/layout";
import { type Palette, palettes } from "@/constants/palette";
import { type DueNotice, noticeAt } from "@/domain/study/dueNotice";

const STORED_AS = "dueForecast";

function drawIn(palette: Palette, notice: DueNotice) {
	const color = (name: keyof Palette) => palette[name] as HexColor;
	return (
		<FlexWidget
			clickAction="OPEN_URI"
			clickActionData={{ uri: createURL("review") }}
			accessibilityLabel={notice.spoken}
			style={{
				width: "match_parent",
				height: "match_parent",
				justifyContent: "center",
				padding: space.md,
				borderRadius: corner.panel,
				backgroundColor: color("accentSoft"),
			}}
		>
			<TextWidget text={notice.airplane} style={{ fontSize: 12, color: color("accent") }} />
			<TextWidget
				text={notice.title}
				style={{ fontSize: 20, fontWeight: "bold", color: color("text") }}
			/>
			<TextWidget text={notice.hint} style={{ fontSize: 14, color: color("muted") }} />
		</FlexWidget>
	);
}

function draw(forecast: DueNotice[]): WidgetRepresentation {
	const notice = noticeAt(forecast, Date.now());
	return { light: drawIn(palettes.light, notice), dark: drawIn(palettes.dark, notice) };
}

export async function showInWidget(forecast: DueNotice[]): Promise<void> {
	await AsyncStorage.setItem(STORED_AS, JSON.stringify(forecast));
	await requestWidgetUpdate({ widgetName: "Due", renderWidget: () => draw(forecast) });
}

// Android has no timeline: it wakes this handler, with no screen mounted, to draw the widget again.
registerWidgetTaskHandler(async ({ renderWidget }) => {
	renderWidget(draw(JSON.parse((await AsyncStorage.getItem(STORED_AS)) ?? "[]")));
});
