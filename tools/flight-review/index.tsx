import SheetBrowser from "@/components/paperwork/SheetBrowser";

export default function FlightReviewTool() {
	return <SheetBrowser form="flightReview" endorsement="14 CFR 61.56(a)" />;
}
