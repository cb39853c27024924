import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Hero from "@/components/ui/Hero";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { drawHold } from "@/domain/holding/drawing";
import { chooseEntry, type Hold } from "@/domain/holding/entry";
import {
	describeBoundary,
	describeEntry,
	describeHold,
	entryTitle,
	patternFigures,
	tripledDriftHeading,
} from "@/domain/holding/form";
import { type HoldFlight, solvePattern } from "@/domain/holding/pattern";
import { holdingText as text } from "@/i18n/holding";
import HoldPicture from "./HoldPicture";

/** Any speed draws the same shape in still air. */
const STILL_AIR = { trueAirspeedKt: 90, wind: { fromDeg: 0, speedKt: 0 }, inboundSeconds: 60 };

type Props = { hold: Hold; headingDeg: number; flight?: HoldFlight };

export default function HoldPlan({ hold, headingDeg, flight }: Props) {
	const choice = chooseEntry(hold, headingDeg);
	const pattern = flight && solvePattern(flight);
	const drawn = pattern ?? solvePattern({ ...hold, ...STILL_AIR });
	return (
		<>
			<Hero eyebrow={describeHold(hold)} title={entryTitle(choice)} hint={describeBoundary(choice)}>
				<AppText>{describeEntry(hold, choice.entry, flight)}</AppText>
				{choice.boundary && <AppText>{describeEntry(hold, choice.boundary.other, flight)}</AppText>}
			</Hero>
			{!flight && <Banner tone="muted" message={text.needsWind} />}
			{flight && !pattern && <Banner tone="caution" message={text.tooStrong} />}
			{flight && pattern && (
				<Section title={text.windSection} hint={text.methodInShort}>
					<RowGroup>
						{patternFigures(flight, pattern).map((figure) => (
							<Row key={figure.label} {...figure} />
						))}
					</RowGroup>
				</Section>
			)}
			{drawn && (
				<HoldPicture
					drawing={drawHold(hold, headingDeg, choice.entry, drawn.track)}
					label={text.drawing(describeHold(hold), entryTitle(choice))}
					legend={pattern ? text.legend.wind : text.legend.calm}
				/>
			)}
			{pattern &&
				[text.method(tripledDriftHeading(hold, pattern)), text.firstCircuit].map((note) => (
					<AppText key={note} variant="small" color="muted">
						{note}
					</AppText>
				))}
		</>
	);
}
