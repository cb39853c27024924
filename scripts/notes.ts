import { program } from "commander";
import { readSources } from "./library/readSources";
import { readApprovals, writeApprovals } from "./notes/approvals";
import { statementsOf } from "./notes/checkNotes";
import { readNotes } from "./notes/readNotes";
import { approve, awaitingApproval, describeChange, type Review } from "./notes/reviewNotes";
import { Problems } from "./shared/problems";
import { runCommand } from "./shared/runCommand";

// As in a release build, an absent or damaged source is an error: nothing can be judged against it.
const problems = new Problems(true);

function stopOnErrors(): void {
	if (problems.errors.length > 0) throw new Error(problems.errors.join("\n"));
}

function openReview(): Review {
	const sections = readSources(problems, ["cfr-14", "cfr-49", "aim"]);
	const review = {
		statements: statementsOf(readNotes(problems)),
		sections: new Map(sections.map((section) => [section.id, section])),
		approvals: readApprovals(problems),
	};
	stopOnErrors();
	return review;
}

program.name("npm run notes --").description("Keeps the study notes true to their sections.");

program
	.command("review")
	.description("show each withheld note beside what has changed in its section")
	.action(() => {
		const review = openReview();
		const changes = awaitingApproval(review).map((id) => describeChange(id, review));
		console.log(changes.join("\n\n") || "Every note is approved.");
	});

program
	.command("approve")
	.description("record that notes are true of their sections' present wording")
	.argument("[sections...]", 'ids such as "14 CFR 61.57"')
	.option("--all", "every note that awaits approval")
	.action((named: string[], { all }: { all?: boolean }) => {
		if (named.length === 0 && !all) throw new Error("Name the sections to approve, or give --all.");
		const review = openReview();
		const ids = named.length > 0 ? named : awaitingApproval(review);
		const approvals = approve(ids, review, problems);
		stopOnErrors();
		writeApprovals(approvals);
		console.log(`Approved ${ids.length}.`);
	});

runCommand(() => program.parseAsync());
