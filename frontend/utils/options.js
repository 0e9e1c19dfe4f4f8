/** Turns a lookup table of labels into the options of a field or control. */
export const listOptions = (labelsByValue) =>
	Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
