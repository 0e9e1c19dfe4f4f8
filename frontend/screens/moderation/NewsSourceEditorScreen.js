import { useForm } from "react-hook-form";

import { DeleteButton } from "./DeleteButton";
import { URL_FIELD_PROPS } from "./urlField";
import { FormField } from "../../components/fields/FormField";
import { SwitchField } from "../../components/fields/SwitchField";
import { FormScreen } from "../../components/FormScreen";
import { PanelList } from "../../components/Panel";
import { useDeleteSourceMutation, useSaveSourceMutation } from "../../queries/moderation";
import { createTextRules } from "../../utils/validation";

const NAME_RULES = createTextRules(
	"NewsSourceRequest",
	"name",
	"Enter the publisher’s name.",
);

export const NewsSourceEditorScreen = ({ route }) => {
	const { id, name = "", feedUrl = "", active = true } = route.params?.source ?? {};
	const form = useForm({ defaultValues: { name, feedUrl, active } });
	const saveSource = useSaveSourceMutation();
	const deleteSource = useDeleteSourceMutation();
	return (
		<FormScreen
			title={id ? "Edit source" : "Add a source"}
			form={form}
			submitLabel="Save and check"
			savedMessage="Source saved"
			onSubmit={(values) => saveSource.mutateAsync({ id, ...values })}
			headerActions={
				id && (
					<DeleteButton
						noun="source"
						consequence="Its stories leave the News tab."
						form={form}
						onDelete={() => deleteSource.mutateAsync(id)}
					/>
				)
			}
		>
			<FormField
				form={form}
				name="name"
				rules={NAME_RULES}
				label="Name"
				autoCapitalize="words"
				nextField="feedUrl"
			/>
			<FormField
				form={form}
				name="feedUrl"
				label="Feed address"
				hint="The RSS or Atom feed, not the home page."
				{...URL_FIELD_PROPS}
			/>
			<PanelList>
				<FormField
					as={SwitchField}
					form={form}
					name="active"
					icon="newspaper"
					label="Show in News"
					description="Checked every 30 minutes"
				/>
			</PanelList>
		</FormScreen>
	);
};
