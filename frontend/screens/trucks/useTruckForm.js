import { useForm } from "react-hook-form";

import { useConfirmation } from "../../components/Confirmation";
import { useSaveTruckMutation } from "../../queries/trucks";
import { formatNumber } from "../../utils/format";
import { TRUCK_PRESETS, isLikelyTrailerLength } from "../../utils/trucks";
import { createSubmitHandler, parseWholeNumber } from "../../utils/validation";

export const getTruckFormValues = (truck) => ({
	name: truck.name,
	heightFeet: String(Math.floor(truck.heightIn / 12)),
	heightInches: String(truck.heightIn % 12),
	weightLb: formatNumber(truck.weightLb),
	lengthFt: String(truck.lengthFt),
	widthIn: String(truck.widthIn),
	axles: String(truck.axles),
	hazmat: truck.hazmat,
});

export const parseHeightIn = ({ heightFeet, heightInches }) =>
	parseWholeNumber(heightFeet) * 12 + parseWholeNumber(heightInches.trim() || "0");

const buildTruckRequest = (values) => ({
	name: values.name,
	heightIn: parseHeightIn(values),
	weightLb: parseWholeNumber(values.weightLb),
	lengthFt: parseWholeNumber(values.lengthFt),
	widthIn: parseWholeNumber(values.widthIn),
	axles: parseWholeNumber(values.axles),
	hazmat: values.hazmat,
});

/** The form that edits `truck`, or creates one. `onSaved` receives the saved truck. */
export const useTruckForm = ({ truck, onSaved } = {}) => {
	const form = useForm({ defaultValues: getTruckFormValues(truck ?? TRUCK_PRESETS[0]) });
	const requestConfirmation = useConfirmation();
	const saveTruck = useSaveTruckMutation();

	const confirmRigLength = (lengthFt) =>
		requestConfirmation({
			title: `Is ${lengthFt} ft only the trailer?`,
			message:
				"Length limits count the whole rig. A tractor with a 53 ft trailer is about 72 ft.",
			confirmLabel: `No, the whole rig is ${lengthFt} ft`,
			cancelLabel: "Yes, let me fix it",
			variant: "neutral",
			cancelVariant: "primary",
		});

	const submitForm = createSubmitHandler(form, async (values) => {
		const request = buildTruckRequest(values);
		if (isLikelyTrailerLength(request) && !(await confirmRigLength(request.lengthFt))) {
			form.setError("lengthFt", { message: "Add the tractor." });
			return;
		}
		const savedTruck = await saveTruck.mutateAsync({ id: truck?.id, ...request });
		onSaved?.(savedTruck);
	});

	return { form, submitForm, isSaving: saveTruck.isPending };
};
