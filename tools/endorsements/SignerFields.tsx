import ChoiceChips from "@/components/ui/ChoiceChips";
import DateField from "@/components/ui/DateField";
import Section from "@/components/ui/Section";
import TextField from "@/components/ui/TextField";
import { lapsedBefore } from "@/domain/endorsements/fill";
import { standings } from "@/domain/endorsements/types";
import { endorsementText } from "@/i18n/endorsements";
import { useSignerStore } from "@/store/useSignerStore";

const text = endorsementText.signer;
const change = useSignerStore.setState;

export default function SignerFields({ signedOn }: { signedOn?: string }) {
	const signer = useSignerStore();
	return (
		<Section title={text.title} hint={text.hint}>
			{(["name", "number"] as const).map((field) => (
				<TextField
					key={field}
					label={text[field]}
					autoCorrect={false}
					maxLength={120}
					value={signer[field]}
					onChangeText={(value) => change({ [field]: value })}
				/>
			))}
			<ChoiceChips
				label={text.standing}
				options={standings}
				value={signer.standing}
				nameOf={(standing) => text.standings[standing]}
				onChange={(standing) => change({ standing })}
			/>
			{signer.standing !== "ground" && (
				<DateField
					label={text.until[signer.standing]}
					value={signer.until}
					error={lapsedBefore(signer, signedOn) ? text.lapsed : undefined}
					onChange={(until) => change({ until })}
				/>
			)}
		</Section>
	);
}
