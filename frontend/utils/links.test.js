import { getHostName, isWebUrl } from "./links";

test.each([
	"javascript:alert(1)",
	"tel:5550100",
	"intent://x",
	"file:///a",
	"https:///a",
])("%s is not a web URL", (url) => {
	expect(isWebUrl(url)).toBe(false);
});

test("names the site of a link", () => {
	expect(getHostName("https://www.example.com:8443?job=1")).toBe("example.com");
});
