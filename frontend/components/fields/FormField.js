import { useController, useFormState } from "react-hook-form";

import { Notice } from "../Notice";
import { TextField } from "./TextField";

/**
 * Binds the field component `as` to `name` in a react-hook-form `form`.
 * `nextField` names the field that the keyboard's return key moves to.
 */
export const FormField = ({
	as: Field = TextField,
	form,
	name,
	rules,
	nextField,
	...props
}) => {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({ control: form.control, name, rules });
	const returnKeyProps = nextField && {
		enterKeyHint: "next",
		submitBehavior: "submit",
		onSubmitEditing: () => form.setFocus(nextField),
	};
	return (
		<Field
			ref={ref}
			value={value}
			onChange={onChange}
			onBlur={onBlur}
			error={fieldState.error?.message}
			{...returnKeyProps}
			{...props}
		/>
	);
};

/** The failure of a submission that belongs to no single field. */
export const FormError = ({ form }) => {
	const { errors } = useFormState({ control: form.control });
	return errors.root ? <Notice tone="error" message={errors.root.message} /> : null;
};
