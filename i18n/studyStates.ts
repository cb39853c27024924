export const studyStateText = { new: "New", learning: "Learning", solid: "Solid" };
