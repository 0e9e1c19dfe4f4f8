const { io } = require("socket.io-client");

const { startCluster } = require("./support/cluster");
const { findText } = require("./support/controls");
const { createChat } = require("./support/conversations");
const { expect, test: baseTest } = require("./support/fixtures");

const MESSAGE_COUNT = 1000;

const test = baseTest.extend({
	// Playwright reads a fixture's dependencies from this pattern.
	// eslint-disable-next-line no-empty-pattern
	cluster: async ({}, use) => {
		const cluster = await startCluster();
		await use(cluster);
		await cluster.stop();
	},
});

/**
 * Scrolls the virtualized list to its oldest row. Each reading must continue the earlier ones.
 * It runs in the page, because locators are slow on hundreds of rows.
 */
const readWholeThread = async (list) => {
	let texts = [];
	while (texts[0] !== "Mile 1") {
		const rows = [...list.querySelectorAll("[dir=auto]")]
			.filter((element) => /^Mile \d+$/.test(element.textContent))
			.map((element) => ({ element, top: element.getBoundingClientRect().top }))
			.sort((first, second) => first.top - second.top);
		const renderedTexts = rows.map(({ element }) => element.textContent);
		const overlapIndex = texts.length > 0 ? renderedTexts.indexOf(texts[0]) : Infinity;
		if (overlapIndex >= 0) {
			texts = [...renderedTexts.slice(0, overlapIndex), ...texts];
			rows[0].element.scrollIntoView({ block: "center" });
		} else {
			// The list skipped ahead of the last reading. It is inverted, so this scrolls down.
			list.scrollBy(0, -list.clientHeight);
		}
		await new Promise((resolve) => setTimeout(resolve, 100));
	}
	return texts;
};

test("killing workers and restarting Redis loses no acknowledged message", async ({
	cluster,
	openApp,
}) => {
	test.setTimeout(900_000);
	const [senderWorker, recipientWorker] = cluster.workers;
	await Promise.all(cluster.workers.map((worker) => worker.waitUntilReady()));
	const { abe, bea, id, path } = await createChat();
	const page = await openApp({
		driver: bea,
		path,
		device: { apiUrl: recipientWorker.url },
	});
	await findText(page, "Say hello").waitFor();
	const socket = io(senderWorker.url, {
		auth: { token: abe.token },
		transports: ["websocket"],
		retries: 100,
		ackTimeout: 3_000,
	});
	// Redis stays down to the end, so no later message reveals the gap.
	const faultsByNumber = {
		200: senderWorker.kill,
		400: recipientWorker.kill,
		900: cluster.stopRedis,
	};

	const acknowledgedBodies = [];
	for (let number = 1; number <= MESSAGE_COUNT; number++) {
		const message = {
			conversationId: id,
			clientId: `mile-${number}`,
			body: `Mile ${number}`,
		};
		const [{ data }] = await Promise.all([
			socket.emitWithAck("message.send", message),
			faultsByNumber[number]?.(),
		]);
		acknowledgedBodies.push(data.body);
	}
	socket.disconnect();
	await cluster.startRedis();

	await expect(findText(page, `Mile ${MESSAGE_COUNT}`)).toBeVisible();
	expect(await page.getByRole("log").evaluate(readWholeThread)).toEqual(
		acknowledgedBodies,
	);
});
