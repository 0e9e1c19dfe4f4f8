export const SERVICE_MESSAGES = {
	weather_unavailable:
		"The forecast isn’t available right now. Try again in a few minutes.",
	page_unavailable: "That page can’t be opened.",
	page_offline: "This page needs signal. Try again when you’re back.",
	too_many_saved_jobs: "Your saved list is full. Remove a job to save another.",
	provider_has_no_email: "This office only takes calls.",
	legal_requests_unavailable:
		"Requests can’t be sent right now. Call the office instead.",
};
