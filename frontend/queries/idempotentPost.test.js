import { renderHook } from "@testing-library/react-native";
import AxiosMockAdapter from "axios-mock-adapter";

import { useIdempotentPost } from "./idempotentPost";
import { httpClient } from "../services/httpClient";

const api = new AxiosMockAdapter(httpClient);

const postTwice = async () => {
	const { result } = renderHook(() => useIdempotentPost("/meetups"));
	await result.current({}).catch(() => {});
	await result.current({}).catch(() => {});
	return api.history.post.map(({ headers }) => headers["Idempotency-Key"]);
};

afterEach(() => api.reset());

test("repeats the key after a lost response", async () => {
	api.onPost("/meetups").timeout();

	const [firstKey, secondKey] = await postTwice();

	expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});

test("uses a new key after a success", async () => {
	api.onPost("/meetups").reply(201, {});

	const [firstKey, secondKey] = await postTwice();

	expect(secondKey).not.toBe(firstKey);
});
