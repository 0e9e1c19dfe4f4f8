import { create, isAxiosError, isCancel } from "axios";

const TIMEOUT_MS = 15_000;

/** A failed request. `status` is undefined when the API did not answer. */
export class ApiError extends Error {
	constructor({ code, message, status, fieldErrors = [], details = {} }) {
		super(message);
		this.name = "ApiError";
		Object.assign(this, { code, status, fieldErrors, details });
	}

	get isRefusal() {
		return this.status >= 400 && this.status < 500;
	}
}

/** Requests resolve to the response body and reject with ApiError. */
export const httpClient = create({ timeout: TIMEOUT_MS });

let credentials = { token: null, onRejected: null };

export const setApiUrl = (apiUrl) => {
	httpClient.defaults.baseURL = apiUrl.replace(/\/$/, "");
};

/** `onRejected` is called when the API answers 401 to this token. */
export const setCredentials = (token, onRejected) => {
	credentials = { token, onRejected };
};

export const getAuthorizationHeaders = () =>
	credentials.token ? { Authorization: `Bearer ${credentials.token}` } : {};

const convertToApiError = ({ response, code, message }) => {
	if (!response) {
		const isTimeout = code === "ECONNABORTED" || code === "ETIMEDOUT";
		return new ApiError({ code: isTimeout ? "timeout" : "unreachable", message });
	}
	// A proxy's error page has no code.
	const body = response.data?.code ? response.data : { code: "internal_error", message };
	return new ApiError({ ...body, status: response.status });
};

httpClient.interceptors.request.use(
	(config) => {
		config.headers.set(getAuthorizationHeaders());
		return config;
	},
	null,
	// Synchronous, so that a request always carries the token of the account that made it.
	{ synchronous: true },
);

httpClient.interceptors.response.use(
	(response) => response.data,
	(error) => {
		if (isCancel(error) || !isAxiosError(error)) {
			throw error;
		}
		const sentAuthorization = error.config.headers.get("Authorization");
		const isCurrentToken =
			sentAuthorization && sentAuthorization === getAuthorizationHeaders().Authorization;
		if (error.response?.status === 401 && isCurrentToken) {
			credentials.onRejected();
		}
		throw convertToApiError(error);
	},
);
