import { rmSync } from "node:fs";
import { format } from "node:util";
import "react-native-gesture-handler/jestSetup";
import { databaseFolder } from "./expoSqlite";

Object.assign(require("react-native-reanimated/mock"), {
	createAnimatedPropAdapter: (adapter) => adapter,
	defineAnimation: (start) => start,
});
jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// Nothing is laid out here, so a list is told its size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
	...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
	measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
jest.mock("expo-audio", () => require("./expoAudio"));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-network", () => ({
	useNetworkState: () => ({ isConnected: false }),
	addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("react-native/Libraries/Core/Devtools/getDevServer", () => ({
	default: () => ({ url: "http://localhost/" }),
}));
jest.mock("@/device/pictureFiles", () => ({ pictureFile: (uri) => ({ uri }) }));

// With a cold cache, the first test compiles the whole app.
jest.setTimeout(300_000);

// Any error or warning fails the test in which it is logged.
const complaints = [];
for (const level of ["error", "warn"])
	console[level] = (...parts) => complaints.push(format(...parts));

afterEach(() => expect(complaints.splice(0)).toEqual([]));
afterAll(() => rmSync(databaseFolder, { recursive: true, force: true }));
