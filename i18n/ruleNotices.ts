export const ruleNoticesText = {
	title: "Recent rule notices",
	hint: "Rules published recently, which this reading copy may not include yet. Each opens in the browser.",
	offline: "Needs a connection",
	offlineHint: "The list comes from the school's server. It loads when you are back online.",
	empty: "No notices",
	emptyHint: "The school has not listed any yet. Look again later.",
};
