// Screens below the current one stay in the document, so every lookup is limited to what is visible.
const findControl = (page, role, name) =>
	page
		.getByRole(role, { name, exact: typeof name === "string" })
		.filter({ visible: true })
		.last();

const findText = (page, text) => page.getByText(text).filter({ visible: true }).first();

const pressButton = (page, name) => findControl(page, "button", name).click();

const openTab = (page, name) => findControl(page, "tab", name).click();

const fillField = (page, label, text) =>
	page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);

module.exports = { fillField, findControl, findText, openTab, pressButton };
