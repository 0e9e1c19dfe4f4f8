import { useForm } from "react-hook-form";

import { HoursField } from "./HoursField";
import { PinField } from "./PinField";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { FormField } from "../../components/fields/FormField";
import { SelectField } from "../../components/fields/SelectField";
import { SwitchField } from "../../components/fields/SwitchField";
import { FormScreen } from "../../components/FormScreen";
import { PanelList } from "../../components/Panel";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import {
	useManagedLocationQuery,
	useSaveLocationMutation,
} from "../../queries/moderation";
import { AMENITIES, LOCATION_TYPES, TRUCK_MAKE_LABELS } from "../../utils/locations";
import { listIconOptions, listOptions } from "../../utils/options";
import {
	createNumberRules,
	createTextRules,
	parseWholeNumber,
} from "../../utils/validation";

const SCHEMA_NAME = "LocationEditRequest";
const SPACE_RULES = createNumberRules(SCHEMA_NAME, "parkingSpaces", "spaces");
const OPTIONAL_TEXT_FIELDS = {
	brand: { label: "Brand", autoCapitalize: "words" },
	address: { label: "Address", autoCapitalize: "words" },
	phone: { label: "Phone", inputMode: "tel" },
	email: {
		label: "Email",
		hint: "Only moderators see it. A legal provider gets drivers’ requests here.",
		inputMode: "email",
		autoCapitalize: "none",
	},
};
const OPTIONAL_TEXT_NAMES = Object.keys(OPTIONAL_TEXT_FIELDS);

const getFormValues = (location) => ({
	name: location?.name ?? "",
	type: location?.type ?? null,
	position: location ? { lat: location.lat, lng: location.lng } : null,
	...Object.fromEntries(
		OPTIONAL_TEXT_NAMES.map((name) => [name, location?.[name] ?? ""]),
	),
	parkingSpaces: String(location?.parkingSpaces ?? ""),
	weeklyHours: location?.weeklyHours ?? null,
	amenities: location?.amenities ?? [],
	truckMakes: location?.truckMakes ?? [],
	isHidden: location?.isHidden ?? false,
});

/** Unchanged hours are left out, which keeps holiday rules that the editor cannot show. */
const buildRequest = (
	{ position, weeklyHours, parkingSpaces, ...values },
	initialValues,
) => ({
	...values,
	...position,
	...Object.fromEntries(
		OPTIONAL_TEXT_NAMES.map((name) => [name, values[name].trim() || null]),
	),
	parkingSpaces: parkingSpaces.trim() === "" ? null : parseWholeNumber(parkingSpaces),
	...(JSON.stringify(weeklyHours) !== JSON.stringify(initialValues.weeklyHours) && {
		weeklyHours,
	}),
});

const LocationForm = ({ location }) => {
	const form = useForm({ defaultValues: getFormValues(location) });
	const saveLocation = useSaveLocationMutation();
	return (
		<FormScreen
			title={location ? "Edit location" : "Add a location"}
			form={form}
			submitLabel="Save location"
			savedMessage="Location saved"
			onSubmit={(values) =>
				saveLocation.mutateAsync({
					id: location?.id,
					...buildRequest(values, form.formState.defaultValues),
				})
			}
		>
			<FormField
				form={form}
				name="name"
				rules={createTextRules(SCHEMA_NAME, "name", "Enter the name on the sign.")}
				label="Name"
				autoCapitalize="words"
			/>
			<FormField
				as={SelectField}
				form={form}
				name="type"
				rules={{ required: "Choose a type." }}
				label="Type"
				placeholder="Choose a type"
				options={listIconOptions(LOCATION_TYPES)}
			/>
			<FormField
				as={PinField}
				form={form}
				name="position"
				rules={{ required: "Drop a pin on the map." }}
			/>
			{OPTIONAL_TEXT_NAMES.map((name, index) => (
				<FormField
					key={name}
					form={form}
					name={name}
					rules={createTextRules(SCHEMA_NAME, name, undefined, "Check this entry.")}
					placeholder="Optional"
					nextField={OPTIONAL_TEXT_NAMES[index + 1] ?? "parkingSpaces"}
					{...OPTIONAL_TEXT_FIELDS[name]}
				/>
			))}
			<FormField
				form={form}
				name="parkingSpaces"
				rules={{ validate: (text) => text.trim() === "" || SPACE_RULES.validate(text) }}
				label="Truck parking"
				placeholder="Optional"
				unit="spaces"
				inputMode="numeric"
			/>
			<FormField as={HoursField} form={form} name="weeklyHours" />
			<FormField
				as={ChoiceField}
				isMultiple
				form={form}
				name="amenities"
				label="Amenities"
				options={listIconOptions(AMENITIES)}
			/>
			<FormField
				as={ChoiceField}
				isMultiple
				form={form}
				name="truckMakes"
				label="Makes serviced"
				options={listOptions(TRUCK_MAKE_LABELS)}
			/>
			<PanelList>
				<FormField
					as={SwitchField}
					form={form}
					name="isHidden"
					icon="eye-off"
					tone="warning"
					label="Hide from drivers"
					description="For a place that closed or is listed twice"
				/>
			</PanelList>
		</FormScreen>
	);
};

export const LocationEditorScreen = ({ route }) => {
	const locationId = route.params?.locationId;
	const query = useManagedLocationQuery(locationId);
	return locationId && !query.data ? (
		<Screen title="Edit location">
			<QueryState query={query} offlineMessage="Editing a location needs signal." />
		</Screen>
	) : (
		<LocationForm location={query.data} />
	);
};
