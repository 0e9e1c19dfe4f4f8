import { TruckFields } from "./TruckFields";
import { useTruckForm } from "./useTruckForm";
import { Button } from "../../components/Button";
import { FormError } from "../../components/fields/FormField";
import { Screen } from "../../components/Screen";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useTrucksQuery } from "../../queries/trucks";

export const TruckFormScreen = ({ navigation, route }) => {
	const truck = useTrucksQuery().data?.find(({ id }) => id === route.params?.truckId);
	const { form, submitForm, isSaving } = useTruckForm({
		truck,
		onSaved: () => {
			allowLeaving();
			navigation.goBack();
		},
	});
	const allowLeaving = useDiscardGuard(form.formState.isDirty);

	return (
		<Screen
			title={truck ? "Edit truck" : "Add a truck"}
			footer={
				<>
					<FormError form={form} />
					<Button label="Save truck" isLoading={isSaving} onPress={submitForm} />
				</>
			}
		>
			<TruckFields form={form} />
		</Screen>
	);
};
