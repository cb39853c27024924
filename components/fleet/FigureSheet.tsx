import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Sheet from "@/components/ui/Sheet";

import { airplanesWith, variantName } from "@/domain/fleet/airplanes";
import { type FilledValue, MISSING_VALUE } from "@/domain/templates/render";
import { useAirplane, useAirplanes } from "@/hooks/useAirplane";
import { useSchool } from "@/hooks/useSchool";
import { figureText as text } from "@/i18n/figures";

/** A figure's condition and source. */
export default function FigureSheet({
	value: { key, offset },
	onClose,
}: {
	value: FilledValue;
	onClose: () => void;
}) {
	const airplane = useAirplane();
	const airplanes = useAirplanes();
	const { fleet, sample } = useSchool();
	const definition = fleet.definitions[key];
	const figure = airplane.figures[key];
	const condition = [definition?.condition, figure?.note].filter(Boolean).join("; ");
	const owner =
		key in airplane.ownFigures ? text.ofTail(airplane.tail) : text.ofModel(airplane.model);
	const source = [owner, figure?.mark && text.marks[figure.mark], sample && text.sample]
		.filter(Boolean)
		.join(" ");
	return (
		<Sheet title={definition?.label ?? key} onClose={onClose}>
			<RowGroup>
				<Row
					label={variantName(airplane)}
					hint={offset ? text.offset(offset) : undefined}
					value={figure?.text ?? MISSING_VALUE}
				/>
				{condition ? <Row label={text.condition} hint={condition} /> : null}
				{figure ? (
					<Row label={text.source} hint={source} />
				) : (
					<Row label={text.missing} hint={text.givenFor(airplanesWith(key, airplanes))} />
				)}
			</RowGroup>
		</Sheet>
	);
}
