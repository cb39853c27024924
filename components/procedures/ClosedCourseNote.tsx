import Banner from "@/components/ui/Banner";
import { closedCourses, type Filters } from "@/domain/procedures/filters";
import { useAirplane } from "@/hooks/useAirplane";
import { useSchool } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";
import { procedureText } from "@/i18n/procedures";

export default function ClosedCourseNote({ filters }: { filters: Filters }) {
	return closedCourses(filters, useAirplane().model, useSchool()).map(({ certificate, models }) => (
		<Banner
			key={certificate}
			message={procedureText.closedCourse(commonText.certificates[certificate], models)}
		/>
	));
}
