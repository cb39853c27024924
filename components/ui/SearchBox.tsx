import { commonText } from "@/i18n/common";
import Icon from "./Icon";
import IconButton from "./IconButton";
import InputFrame, { type InputProps } from "./InputFrame";

type Props = InputProps & { label: string; value: string; onChangeText: (text: string) => void };

export default function SearchBox({ label, ...input }: Props) {
	return (
		<InputFrame
			role="searchbox"
			aria-label={label}
			placeholder={label}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			maxLength={300}
			before={<Icon name="search-outline" size={18} />}
			after={
				input.value !== "" && (
					<IconButton
						icon="close-circle"
						color="muted"
						label={commonText.clearSearch}
						onPress={() => input.onChangeText("")}
					/>
				)
			}
			{...input}
		/>
	);
}
