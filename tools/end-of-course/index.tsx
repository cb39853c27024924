import SheetBrowser from "@/components/paperwork/SheetBrowser";

export default function EndOfCourseTool() {
	return <SheetBrowser form="endOfCourse" />;
}
