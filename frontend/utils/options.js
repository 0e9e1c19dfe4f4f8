/** Turns a lookup table of labels into the options of a field or control. */
export const listOptions = (labelsByValue) =>
	Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));

/** Like listOptions, for a lookup table whose entries have a `label` and an `icon`. */
export const listIconOptions = (table) =>
	Object.entries(table).map(([value, { label, icon }]) => ({ value, label, icon }));
