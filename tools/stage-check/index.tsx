import SheetBrowser from "@/components/paperwork/SheetBrowser";

export default function StageCheckTool() {
	return <SheetBrowser form="stageCheck" />;
}
