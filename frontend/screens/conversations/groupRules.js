import { createTextRules, getConstraints } from "../../utils/validation";

export const GROUP_NAME_RULES = createTextRules(
	"GroupRequest",
	"name",
	"Give the group a name.",
);
export const MAX_OTHER_MEMBER_COUNT = getConstraints(
	"GroupRequest",
	"memberIds",
).maxItems;
