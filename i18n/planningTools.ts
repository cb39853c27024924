/** Apart from each tool's own text, so that the Tools list loads none of that. */
export const planningToolText = {
	timers: { title: "Flight timers", hint: "Count up, count down, and time each fuel tank" },
	holding: { title: "Holding planner", hint: "The entry, with headings and times for the wind" },
	frat: { title: "Flight Risk Assessment Tool", hint: "Score a flight before you go (FRAT)" },
	minimums: { title: "Personal minimums", hint: "Your own limits, against today's weather" },
};
