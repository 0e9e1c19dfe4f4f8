// Form rules from the server's schemas, so that each limit is declared once.
import { describeError } from "./errorMessages";
import { formatNumber } from "./format";
import API_CONSTRAINTS from "../services/apiConstraints.json";

/** Returns { minimum, maximum, minLength, maxLength, maxItems, pattern }, as far as declared. */
export const getConstraints = (schemaName, fieldName) =>
	API_CONSTRAINTS[schemaName][fieldName];

/** Counts as the server does: an emoji is one character, not two UTF-16 units. */
export const countCharacters = (text) => [...text].length;

/** Reads "80,000" or " 80 000 " as 80000, and returns NaN for anything but a whole number. */
export const parseWholeNumber = (text) =>
	/^(\d+|\d{1,3}([, ]\d{3})+)$/.test(text.trim()) ? Number(text.replace(/\D/g, "")) : NaN;

/** react-hook-form rules for a text field. Without `requiredMessage` the field is optional. */
export const createTextRules = (
	schemaName,
	fieldName,
	requiredMessage,
	patternMessage,
) => {
	const {
		minLength = 0,
		maxLength = Infinity,
		pattern,
	} = getConstraints(schemaName, fieldName);
	return {
		validate: (value) => {
			const text = value.trim();
			if (text === "") {
				return requiredMessage ?? true;
			}
			if (countCharacters(value) < minLength) {
				return `Use at least ${minLength} characters.`;
			}
			if (countCharacters(text) > maxLength) {
				return `Use ${formatNumber(maxLength)} characters or fewer.`;
			}
			return (
				!pattern || new RegExp(pattern).test(text) || (patternMessage ?? requiredMessage)
			);
		},
	};
};

/** react-hook-form rules for a whole number that is typed as text. */
export const createNumberRules = (schemaName, fieldName, unit) => {
	const { minimum, maximum } = getConstraints(schemaName, fieldName);
	return {
		validate: (text) => {
			const number = parseWholeNumber(text);
			return (
				(number >= minimum && number <= maximum) ||
				`Enter ${formatNumber(minimum)} to ${formatNumber(maximum)} ${unit}.`
			);
		},
	};
};

/** Shows a failed request beside the field that it names, or else as the form's own error. */
const showRequestError = (form, error) => {
	const field = error.fieldErrors?.find((item) => item.field in form.getValues())?.field;
	const message =
		field && error.code === "invalid_input" ? "Check this entry." : describeError(error);
	form.setError(field ?? "root", { message });
};

/** Returns a submit handler that validates, calls `submit(values)` and shows its failure. */
export const createSubmitHandler = (form, submit) =>
	form.handleSubmit(async (values) => {
		try {
			await submit(values);
		} catch (error) {
			showRequestError(form, error);
		}
	});
