import { NO_FILTERS } from "./filters";
import { Button } from "../../components/Button";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { SwitchField } from "../../components/fields/SwitchField";
import { FullScreenModal } from "../../components/FullScreenModal";
import { PanelList } from "../../components/Panel";
import { Screen } from "../../components/Screen";
import { Column, Row } from "../../components/Stacks";
import { useBrandsQuery } from "../../queries/locations";
import { AMENITIES, LOCATION_TYPES, TRUCK_MAKE_LABELS } from "../../utils/locations";
import { listIconOptions, listOptions } from "../../utils/options";

const FilterForm = ({ filters, onChange, onClose }) => {
	const brands = useBrandsQuery().data ?? [];
	const bindField = (name) => ({
		value: filters[name],
		// A second tap on a single choice clears it.
		onChange: (value) =>
			onChange({ ...filters, [name]: value === filters[name] ? null : value }),
	});
	const footer = (
		<Row>
			<Button label="Clear all" variant="neutral" onPress={() => onChange(NO_FILTERS)} />
			<Button label="Show places" isFlexible onPress={onClose} />
		</Row>
	);
	return (
		<Screen title="Filters" onBack={onClose} footer={footer}>
			<Column gap={18}>
				<PanelList>
					<SwitchField
						icon="time"
						tone="success"
						label="Open now"
						description="Hides places with unknown hours"
						{...bindField("openNow")}
					/>
				</PanelList>
				<ChoiceField
					isMultiple
					label="Type"
					options={listIconOptions(LOCATION_TYPES)}
					value={filters.type}
					onChange={(type) => onChange({ ...filters, type, service: null })}
				/>
				<ChoiceField
					isMultiple
					label="Amenities and services"
					options={listIconOptions(AMENITIES)}
					{...bindField("amenities")}
				/>
				<ChoiceField
					label="Shops for a truck make"
					options={listOptions(TRUCK_MAKE_LABELS)}
					{...bindField("truckMake")}
				/>
				{brands.length > 0 && (
					<ChoiceField
						label="Brand"
						options={brands.map(({ name }) => ({ value: name, label: name }))}
						{...bindField("brand")}
					/>
				)}
			</Column>
		</Screen>
	);
};

export const FilterModal = ({ isOpen, ...props }) => (
	<FullScreenModal isOpen={isOpen} onClose={props.onClose}>
		<FilterForm {...props} />
	</FullScreenModal>
);
