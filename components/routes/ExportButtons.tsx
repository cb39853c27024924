import { setStringAsync } from "expo-clipboard";
import Button from "@/components/ui/Button";
import Cluster from "@/components/ui/Cluster";
import { shareFile } from "@/device/shareFile";
import { sharePdf } from "@/device/sharePdf";
import { fileName } from "@/domain/print/files";
import { routeAsFpl, routeAsText } from "@/domain/routes/exports";
import type { Plan } from "@/domain/routes/plan";
import { exportName, routeSheet } from "@/domain/routes/sheet";
import type { Airport, Route } from "@/domain/routes/types";
import { attempt } from "@/hooks/attempt";
import { useAirplane } from "@/hooks/useAirplane";
import { useSchool, useSchoolDocument } from "@/hooks/useSchool";
import { routePlanText as text } from "@/i18n/routePlan";
import { routeText } from "@/i18n/routes";
import { showNotice } from "@/store/useNoticeStore";

type Props = { route?: Route; plan: Plan; airports: Airport[] };

export default function ExportButtons({ route, plan, airports }: Props) {
	const book = useSchoolDocument("routes");
	const outlines = useSchoolDocument("outlines");
	const school = useSchool();
	const airplane = useAirplane();
	const { points } = plan.flight;

	const printSheet = async () =>
		sharePdf(routeSheet({ route, plan, airports, book, outlines, airplane, school }, new Date()));

	const copy = async () => {
		const copied = `${route?.suspended ? `${routeText.suspended}: ` : ""}${routeAsText(points)}`;
		if (!(await setStringAsync(copied))) throw new Error(text.copyRefused);
		showNotice({ message: text.copied(copied) });
	};

	const sendFpl = async () => {
		const name = exportName(route, plan);
		const content = routeAsFpl(name, points, new Date());
		await shareFile({ name: fileName(name, "fpl"), mimeType: "application/xml", content });
	};

	return (
		<Cluster>
			<Button
				look="primary"
				icon="print-outline"
				label={text.sheet}
				onPress={() => attempt(printSheet)}
			/>
			<Button icon="copy-outline" label={text.copy} onPress={() => attempt(copy)} />
			<Button icon="share-outline" label={text.fpl} onPress={() => attempt(sendFpl)} />
		</Cluster>
	);
}
