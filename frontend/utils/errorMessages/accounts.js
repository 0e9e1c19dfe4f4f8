export const ACCOUNT_MESSAGES = {
	invalid_credentials: "That email and password don’t match.",
	wrong_password: "That isn’t your current password.",
	email_taken: "That email already has an account. Sign in instead.",
	unauthenticated: "You’ve been signed out. Sign in again.",
	account_suspended: "A moderator suspended this account.",
	invalid_reset_code: "That code is wrong or has expired.",
	email_unavailable: "Password reset isn’t available right now.",
	last_truck_profile: "Keep at least one truck, so routes can be checked against it.",
	too_many_truck_profiles: "Your garage is full. Delete a truck to add another.",
};
