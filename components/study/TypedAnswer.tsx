import { useState } from "react";
import Button from "@/components/ui/Button";
import Cluster from "@/components/ui/Cluster";
import NumberField from "@/components/ui/NumberField";
import { readQuantity } from "@/domain/questions/render";
import { studyText } from "@/i18n/study";

const text = studyText.question;

type Props = { answer: string; onAnswer: (given: string) => void };

export default function TypedAnswer({ answer, onAnswer }: Props) {
	const [typed, setTyped] = useState("");
	const [tried, setTried] = useState(false);
	const readable = readQuantity(typed) !== undefined;
	const submit = () => (readable ? onAnswer(typed.trim()) : setTried(true));
	return (
		<>
			<NumberField
				autoFocus
				label={text.yourAnswer}
				unit={readQuantity(answer)?.unit}
				value={typed}
				error={tried && !readable ? text.notANumber : undefined}
				onChangeText={setTyped}
				onSubmitEditing={submit}
			/>
			<Cluster>
				<Button look="primary" label={text.check} onPress={submit} style={{ flexGrow: 1 }} />
				<Button label={text.dontKnow} onPress={() => onAnswer("")} />
			</Cluster>
		</>
	);
}
