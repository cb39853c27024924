import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { blanksOf } from "@/domain/endorsements/fill";
import type { Endorsement } from "@/domain/endorsements/types";
import { localDate } from "@/domain/paperwork/dates";
import EndorsementForm from "./EndorsementForm";

type Props = { template: Endorsement; current: Endorsement[]; onDeleted: () => void };

/** A form that is not a draft yet, with whatever the address fills in. */
export default function NewEndorsement({ template, ...form }: Props) {
	const params = useLocalSearchParams();
	const [id] = useState(randomUUID);
	const [createdAt] = useState(Date.now);
	const given = blanksOf(template).flatMap(({ key }) =>
		typeof params[key] === "string" ? [[key, params[key]]] : [],
	);
	const fields = { signedOn: localDate(createdAt), ...Object.fromEntries(given) };
	return (
		<EndorsementForm {...form} id={id} first={{ template, fields, createdAt }} stored={false} />
	);
}
