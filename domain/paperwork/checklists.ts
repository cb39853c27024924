import type { Certificate } from "@/domain/school";
import { paperworkText } from "@/i18n/paperwork";
import { requirementText } from "@/i18n/requirements";
import { minimums } from "./minimums";
import { type Group, type Requirement, tick } from "./requirement";
import type { Sheet } from "./sheet";

const { groups, ipcTasks } = requirementText;

const MULTIENGINE_TASKS = ["IR.VII.B", "IR.VII.C"];

const citizenship = tick("citizenship", "49 CFR 1552.15(c)", "49 CFR 1552.15(c)");

const courses: Record<Certificate, { eligibility: Requirement[]; training: Requirement[] }> = {
	private: {
		eligibility: [
			tick("age17", "61.103(a)"),
			tick("english", "61.103(c)"),
			tick("holdsStudent", "61.103(j)"),
			citizenship,
		],
		training: [
			tick("knowledgeEndorsed", "61.103(d)", "61.103(d)"),
			tick("practicalEndorsed", "61.103(f)", "61.103(f)"),
			tick("experience", "61.103(g)"),
		],
	},
	instrument: {
		eligibility: [
			tick("holdsPrivateAirplane", "61.65(a)(1)"),
			tick("english", "61.65(a)(2)"),
			citizenship,
		],
		training: [
			tick("knowledgeEndorsed", "61.65(a)(4)", "61.65(b)"),
			tick("practicalEndorsed", "61.65(a)(6)", "61.65(a)(6)"),
			tick("experience", "61.65(d)"),
		],
	},
	commercial: {
		eligibility: [
			tick("age18", "61.123(a)"),
			tick("english", "61.123(b)"),
			tick("holdsPrivate", "61.123(h)"),
			citizenship,
		],
		training: [
			tick("knowledgeEndorsed", "61.123(c)", "61.123(c)"),
			tick("practicalEndorsed", "61.123(e)", "61.123(e)"),
			tick("experience", "61.123(f)"),
		],
	},
	cfi: {
		eligibility: [
			tick("age18", "61.183(a)"),
			tick("english", "61.183(b)"),
			tick("holdsCommercial", "61.183(c)"),
			citizenship,
		],
		training: [
			tick("fundamentalsEndorsed", "61.183(d)", "61.183(d)"),
			tick("fundamentalsPassed", "61.183(e)"),
			tick("instructorKnowledge", "61.183(f)", "61.183(f)"),
			tick("spins", "61.183(i)(1)", "61.183(i)(1)"),
			tick("practicalEndorsed", "61.183(g)", "61.183(g)"),
			tick("experience", "61.183(j)"),
		],
	},
};

/** What a part 141 course asks beyond part 61's eligibility. */
const enrollment: Partial<Record<Certificate, Requirement[]>> = {
	instrument: [tick("enrolledPrivateAirplane", "C(2)")],
	commercial: [tick("enrolledPrivate", "D(2)(a)"), tick("holdsInstrument", "D(2)(b)")],
};

const group = (title: string, ...requirements: Requirement[]): Group => ({ title, requirements });

function endOfCourse({ certificate, part }: Sheet): Group[] {
	const { eligibility, training } = courses[certificate];
	const common = [
		group(groups.eligibility, ...eligibility, tick("medical", "61.39(a)(4)")),
		group(groups.training, ...training),
		group(
			groups.test,
			tick("knowledgePassed", "61.39(a)(1)(i)"),
			tick("knowledgeReport", "61.39(a)(2)"),
			tick("recentTraining", "61.39(a)(6)(i)", "61.39(a)(6)(i)"),
			tick("deficiencies", "61.39(a)(6)(iii)", "61.39(a)(6)(iii)"),
			tick("application", "61.39(a)(7)"),
			tick("instructorRecord", "61.189(b)(2)"),
		),
	];
	if (part === "61") return common;
	const graduation = group(
		groups.graduation,
		...(enrollment[certificate] ?? []),
		tick("courseComplete", "141.77(a)(1)"),
		tick("finalTests", "141.77(a)(2)"),
		tick("graduated", "141.95(a)"),
		tick("testInTime", "61.71(a)"),
	);
	return [...common, graduation];
}

export function groupsOf(sheet: Sheet): Group[] {
	switch (sheet.form) {
		case "flightReview":
			return [
				group(groups.ground, tick("reviewGround", "61.56(a)"), tick("reviewRules", "61.56(a)(1)")),
				group(
					groups.flight,
					tick("reviewRated", "61.56(c)(1)"),
					tick("reviewFlight", "61.56(a)"),
					tick("reviewManeuvers", "61.56(a)(2)"),
				),
			];
		case "ipc":
			return [
				group(groups.conduct, tick("ipcAircraft", "61.57(d)(2)"), tick("ipcGiver", "61.57(d)(3)")),
				group(
					groups.tasks,
					...Object.entries(ipcTasks)
						.filter(([code]) => sheet.multiengine || !MULTIENGINE_TASKS.includes(code))
						.map(([id, label]) => ({ id, label })),
				),
			];
		case "endOfCourse":
			return endOfCourse(sheet);
		case "stageCheck":
			return [group(paperworkText.minimums, ...minimums[sheet.certificate][sheet.part])];
	}
}
