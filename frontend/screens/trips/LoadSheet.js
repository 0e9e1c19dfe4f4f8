import { useForm } from "react-hook-form";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { FormField } from "../../components/fields/FormField";
import { SwitchField } from "../../components/fields/SwitchField";
import { ModalSheet } from "../../components/ModalSheet";
import { formatNumber } from "../../utils/format";
import { createNumberRules, parseWholeNumber } from "../../utils/validation";

const LoadForm = ({ truck, load, onSave }) => {
	const { weightLb, hazmat } = load ?? truck;
	const form = useForm({ defaultValues: { weightLb: formatNumber(weightLb), hazmat } });
	const submitForm = form.handleSubmit((values) => {
		const newLoad = { ...values, weightLb: parseWholeNumber(values.weightLb) };
		const isUnchanged =
			newLoad.weightLb === truck.weightLb && newLoad.hazmat === truck.hazmat;
		onSave(isUnchanged ? null : newLoad);
	});
	return (
		<>
			<AppText tone="neutral">
				For this trip only. Your saved truck stays as it is.
			</AppText>
			<FormField
				form={form}
				name="weightLb"
				rules={createNumberRules("RouteRequest", "weightLb", "pounds")}
				label="Gross weight"
				unit="lb"
				inputMode="numeric"
				isInSheet
			/>
			<FormField
				as={SwitchField}
				form={form}
				name="hazmat"
				icon="flame"
				tone="warning"
				label="Placarded hazmat"
			/>
			<Button label="Use for this trip" onPress={submitForm} />
			{load && (
				<Button
					label="Back to the saved truck"
					variant="neutral"
					onPress={() => onSave(null)}
				/>
			)}
		</>
	);
};

/** `onSave` receives { weightLb, hazmat }, or null for the truck's own. */
export const LoadSheet = ({ isOpen, onClose, onSave, ...props }) => (
	<ModalSheet title="This load" isOpen={isOpen} onClose={onClose}>
		<LoadForm
			{...props}
			onSave={(load) => {
				onSave(load);
				onClose();
			}}
		/>
	</ModalSheet>
);
