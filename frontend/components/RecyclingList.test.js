import { render } from "@testing-library/react-native";

import { RecyclingList } from "./RecyclingList";

const mockOnLayout = jest.fn();

jest.mock("@shopify/flash-list", () => ({
	FlashList: ({ data, CellRendererComponent }) =>
		data.map((item, index) => (
			<CellRendererComponent
				key={item}
				testID={item}
				index={index}
				onLayout={mockOnLayout}
			/>
		)),
}));

test.each([
	["first", 1],
	["second", 0],
])(
	"after the data shrinks to one item, the %s row reports %d late layouts",
	(item, expected) => {
		mockOnLayout.mockClear();
		const list = render(<RecyclingList data={["first", "second"]} />);
		const { onLayout } = list.getByTestId(item).props;
		list.rerender(<RecyclingList data={["first"]} />);

		onLayout({ nativeEvent: { layout: { width: 320, height: 80 } } });

		expect(mockOnLayout).toHaveBeenCalledTimes(expected);
	},
);
