import { useRef } from "react";
import type { TextInput } from "react-native";
import { commonText } from "@/i18n/common";
import Icon from "./Icon";
import IconButton from "./IconButton";
import InputFrame, { type InputProps } from "./InputFrame";

type Props = InputProps & {
	label: string;
	/** In place of `value`, for a box that keeps its own text, and so is not rendered again for each key. */
	filled?: boolean;
	onChangeText: (text: string) => void;
};

export default function SearchBox({ label, filled, ...input }: Props) {
	const box = useRef<TextInput>(null);
	const clear = () => {
		box.current?.clear();
		input.onChangeText("");
	};
	return (
		<InputFrame
			ref={box}
			role="searchbox"
			aria-label={label}
			placeholder={label}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			maxLength={300}
			before={<Icon name="search-outline" size={18} />}
			after={
				(filled || Boolean(input.value)) && (
					<IconButton
						icon="close-circle"
						color="muted"
						label={commonText.clearSearch}
						onPress={clear}
					/>
				)
			}
			{...input}
		/>
	);
}
