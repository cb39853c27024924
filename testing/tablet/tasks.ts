import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { PDFDocument } from "pdf-lib";
import { Alert, DeviceEventEmitter, KeyboardAvoidingView, Platform } from "react-native";
import { keepFile } from "@/device/fileStore";
import { keptName } from "@/domain/documents/references";
import { describeWithSource } from "@/testing/sources";
import { openApp, press, settle } from "./app";
import { recorders } from "./expoAudio";

const onIos = Platform.OS === "ios";
const ticked = () => screen.queryAllByRole("checkbox", { checked: true });

test.each([
	["tablet", "C172S", "74 KIAS"],
	["phone", "C172R", "79 KIAS"],
])("on a %s, the first run leads to Normal takeoff with the %s's Vy", async (size, model, vy) => {
	await openApp("/", { size, tail: null });
	await press("Next");
	await press("Next");
	await press(new RegExp(`^${model}`));
	await press("Start");
	fireEvent.changeText(screen.getByRole("searchbox"), "normal takeoff");
	await settle();
	await press(/^Normal takeoff/);

	fireEvent.press(screen.getAllByRole("link", { name: vy })[0]);
	await settle();
	expect(screen.getByRole("heading", { name: /best rate/i })).toBeOnTheScreen();
});

test("a graded review is there after a restart", async () => {
	await openApp("/study");
	expect(screen.getByText("0 due, 20 new")).toBeOnTheScreen();
	await press("Start review");
	const [answer] = [
		...screen.queryAllByRole("radio"),
		...screen.queryAllByRole("button", { name: /^(I don't know|Show answer)$/ }),
	];
	fireEvent.press(answer);
	await settle();
	await press(/^Easy/);

	await openApp("/study");
	expect(screen.getByText("0 due, 19 new")).toBeOnTheScreen();
});

test("a checklist's tick is there after a restart, and Reset asks first", async () => {
	const checklist = "/checklist/preflight?tail=N011PR";
	await openApp(checklist);
	fireEvent.press(screen.getAllByRole("checkbox")[0]);
	await settle();

	await openApp(checklist);
	const alert = jest.spyOn(Alert, "alert");
	await press("Reset");
	expect(ticked()).toHaveLength(1);
	if (onIos)
		await act(async () => alert.mock.lastCall[2].find(({ text }) => text === "Reset").onPress());
	else fireEvent.press(screen.getAllByRole("button", { name: "Reset" }).at(-1));
	await settle();
	expect(ticked()).toEqual([]);
});

test("Android's keyboard takes its room from the screen, and notices stay above any keyboard", async () => {
	await openApp("/tool/density-altitude");
	const [root, notices] = screen
		.UNSAFE_getAllByType(KeyboardAvoidingView)
		.map((view) => view.findByType("View"));
	const lay = (view, layout) =>
		fireEvent(view, "layout", { persist() {}, nativeEvent: { layout } });
	await act(async () => {
		lay(root, { y: 0, height: 820 });
		lay(notices, { y: 748, height: 0 });
	});
	await act(async () => {
		DeviceEventEmitter.emit(onIos ? "keyboardWillShow" : "keyboardDidShow", {
			endCoordinates: { screenY: 420, height: 400 },
		});
	});
	expect(root).toHaveStyle({ paddingBottom: onIos ? 0 : 400 });
	expect(notices).toHaveStyle({ paddingBottom: 328 });
});

test("a route is drawn once its frame has been measured", async () => {
	await openApp("/route/hef-hwy");
	const frame = screen.getByRole("img", { name: /^Drawing of/ });
	fireEvent(frame, "layout", { nativeEvent: { layout: { width: 600 } } });
	const labels = frame.findAllByType("RNSVGTSpan").map(({ props }) => props.content);
	expect(labels).toEqual(expect.arrayContaining(["KHEF", "KHWY", "Not for navigation"]));
});

test("a procedure's PDF reaches the share sheet", async () => {
	const blank = await PDFDocument.create();
	blank.addPage();
	const printed = new File(Paths.cache, "printed.pdf");
	printed.create();
	printed.write(await blank.save({ objectsPerTick: Number.POSITIVE_INFINITY }));
	printToFileAsync.mockResolvedValue({ uri: printed.uri });

	await openApp("/procedure/normal-takeoff");
	await press(/PDF/);
	expect(printToFileAsync.mock.lastCall[0].html).toContain("74 KIAS");
	const [uri, { mimeType }] = shareAsync.mock.lastCall;
	expect([uri, mimeType]).toEqual([expect.stringMatching(/takeoff.*\.pdf$/i), "application/pdf"]);
	expect(String.fromCharCode(...(await new File(uri).bytes()))).toMatch(/^%PDF/);
});

test("playing an earlier recitation leaves a live recording running", async () => {
	await openApp("/grade-sheet/pre-solo?maneuver=normal-takeoff", { role: "instructor" });
	await press("Spoken", "radio");
	await press("Record");
	await press("Stop recording");
	await press("Reveal reference steps");
	await press("Mark complete");

	await press("Record");
	await press(/^Play recording/);
	expect(recorders.map(({ isRecording }) => isRecording)).toEqual([false, true]);
});

test("a downloaded handbook's web view is handed its bytes", async () => {
	await keepFile(keptName("afh-6"), Uint8Array.from([37, 80, 68, 70]));
	await openApp("/document/afh-6");
	const { props } = screen.UNSAFE_getByType("WebView");
	expect(props.injectedJavaScriptObject.initialProps.props).toMatchObject({ sizeBytes: 4 });
	expect(await screen.UNSAFE_getByProps({ sizeBytes: 4 }).props.read(1, 4)).toBe(btoa("PDF"));
});

describeWithSource("cfr", "the library on a tablet", () => {
	test("a search opens a rule, whose defined term opens its definition", async () => {
		await openApp("/library");
		fireEvent.changeText(screen.getByRole("searchbox"), "basic vfr weather minimums");
		await settle();
		fireEvent.press(screen.getAllByText(/91\.155/)[0]);
		await settle();
		fireEvent.press(screen.getAllByRole("button", { name: "flight visibility" })[0]);
		await settle();
		expect(screen.getByText(/average forward horizontal distance/)).toBeOnTheScreen();
	});
});
