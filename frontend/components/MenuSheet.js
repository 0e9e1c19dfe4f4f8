import { View } from "react-native";

import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { ModalSheet } from "./ModalSheet";

/**
 * A sheet of actions or choices: { label, onPress, icon?, tone?, description?, isSelected? }.
 * Falsy items are skipped. The sheet closes when one is pressed.
 */
export const MenuSheet = ({ items, onClose, ...props }) => (
	<ModalSheet onClose={onClose} {...props}>
		<View>
			{items.filter(Boolean).map((item) => (
				<ListRow
					key={item.key ?? item.label}
					icon={item.icon}
					tone={item.tone}
					title={item.label}
					subtitle={item.description}
					aria-selected={item.isSelected}
					trailing={item.isSelected ? <Icon name="checkmark-circle" tone="info" /> : null}
					onPress={() => {
						onClose();
						item.onPress();
					}}
				/>
			))}
		</View>
	</ModalSheet>
);
