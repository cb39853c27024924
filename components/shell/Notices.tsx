import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import { space } from "@/constants/layout";
import { commonText } from "@/i18n/common";
import { dismissNotice, useNoticeStore } from "@/store/useNoticeStore";

const ABOVE_TAB_BAR = 72;

/** The latest notice. Earlier failures wait behind it. */
export default function Notices() {
	const notice = useNoticeStore((state) => state.notices.at(-1));
	const { bottom } = useSafeAreaInsets();

	const act = () => {
		if (!notice) return;
		dismissNotice(notice);
		notice.action?.run();
	};

	return (
		<KeyboardAvoidingView
			behavior="padding"
			aria-live="polite"
			style={[styles.dock, { bottom: bottom + ABOVE_TAB_BAR }]}
		>
			{notice && (
				<Banner message={notice.message} tone={notice.tone}>
					{notice.action && <Button look="quiet" label={notice.action.label} onPress={act} />}
					<IconButton
						icon="close"
						label={commonText.dismiss}
						onPress={() => dismissNotice(notice)}
					/>
				</Banner>
			)}
		</KeyboardAvoidingView>
	);
}

const styles = StyleSheet.create({
	dock: {
		position: "absolute",
		alignSelf: "center",
		width: "100%",
		maxWidth: 560,
		paddingHorizontal: space.lg,
		pointerEvents: "box-none",
	},
});
