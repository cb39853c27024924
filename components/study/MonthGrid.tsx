import { StyleSheet, Text, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import { space } from "@/constants/layout";
import { textStyles } from "@/constants/type";
import PlainText from "@/device/PlainText";
import { formatDay } from "@/domain/dateText";
import type { CalendarMonth } from "@/domain/study/reportRange";
import { usePalette } from "@/hooks/usePalette";
import { studyText } from "@/i18n/study";

const text = studyText.report;

type Props = CalendarMonth & { studied: ReadonlyMap<string, number> };

export default function MonthGrid({ first, weeks, studied }: Props) {
	const palette = usePalette();
	// A year has hundreds of days, so they are bare texts that share their styles.
	const marked = [styles.day, { color: palette.onAccent, backgroundColor: palette.accent }];
	const month = formatDay(first, "MMMM");
	const cell = (date: string | undefined, weekday: number) => {
		if (!date) return <View key={weekday} style={styles.weekday} />;
		const reviews = studied.get(date);
		const number = Number(date.slice(8));
		return reviews === undefined ? (
			<PlainText key={weekday} color={palette.muted} style={styles.day}>
				{number}
			</PlainText>
		) : (
			<Text
				key={weekday}
				accessible
				role="img"
				aria-label={text.dayLabel(`${month} ${number}`, reviews)}
				numberOfLines={2}
				style={marked}
			>
				{`${number}\n`}
				<Text style={styles.count}>{reviews > 0 ? text.times(reviews) : "✓"}</Text>
			</Text>
		);
	};
	return (
		<Card style={styles.month}>
			<AppText variant="label">{formatDay(first, "MMMM yyyy")}</AppText>
			<View aria-hidden style={styles.week}>
				{text.weekdays.map((weekday) => (
					<AppText key={weekday} variant="tag" color="muted" centered style={styles.weekday}>
						{weekday}
					</AppText>
				))}
			</View>
			{weeks.map((week) => (
				<View key={week.join()} style={styles.week}>
					{week.map(cell)}
				</View>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	month: { flexGrow: 1, flexBasis: 280, gap: space.xs, padding: space.md },
	week: { flexDirection: "row", gap: space.xs },
	weekday: { flex: 1 },
	day: {
		...textStyles.small,
		flex: 1,
		minHeight: 40,
		paddingTop: 2,
		borderRadius: space.sm,
		overflow: "hidden",
		textAlign: "center",
	},
	count: textStyles.tag,
});
