import { randomUUID } from "expo-crypto";
import { useRef } from "react";

import { httpClient } from "../services/httpClient";

/**
 * Returns a function of (body) that posts to `path`. Attempts share one Idempotency-Key until one
 * succeeds, so saving a form again after a lost response creates nothing twice.
 */
export const useIdempotentPost = (path) => {
	const idempotencyKey = useRef(null);
	return async (body) => {
		idempotencyKey.current ??= randomUUID();
		const response = await httpClient.post(path, body, {
			headers: { "Idempotency-Key": idempotencyKey.current },
		});
		idempotencyKey.current = null;
		return response;
	};
};
