import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import { space } from "@/constants/layout";
import type { CalendarMonth } from "@/domain/study/reportRange";
import { formatDate } from "@/domain/study/wording";
import { usePalette } from "@/hooks/usePalette";
import { studyText } from "@/i18n/study";

const text = studyText.report;

type Props = CalendarMonth & { studied: ReadonlyMap<string, number> };

export default function MonthGrid({ first, weeks, studied }: Props) {
	const marked = { backgroundColor: usePalette().accent };
	const month = formatDate(first, "MMMM");
	const cell = (date: string | undefined, weekday: number) => {
		const reviews = studied.get(date ?? "");
		const number = date && Number(date.slice(8));
		return reviews === undefined ? (
			<AppText key={weekday} variant="small" color="muted" style={styles.day}>
				{number}
			</AppText>
		) : (
			<View
				key={weekday}
				accessible
				role="img"
				aria-label={text.dayLabel(`${month} ${number}`, reviews)}
				style={[styles.day, marked]}
			>
				<AppText variant="small" color="onAccent" centered>
					{number}
				</AppText>
				<AppText variant="tag" color="onAccent" centered numberOfLines={1}>
					{reviews > 0 ? text.times(reviews) : "✓"}
				</AppText>
			</View>
		);
	};
	return (
		<Card style={styles.month}>
			<AppText variant="label">{formatDate(first, "MMMM yyyy")}</AppText>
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
	day: { flex: 1, minHeight: 40, paddingTop: 2, borderRadius: space.sm, textAlign: "center" },
});
