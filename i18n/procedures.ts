export const procedureText = {
	procedure: "Procedure",
	memoryItem: "Memory item",
	steps: "Steps",
	choose: "Choose a procedure",
};
