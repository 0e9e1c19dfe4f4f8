// The library's own mock shows a modal sheet's content even while the sheet is closed.
import * as libraryMock from "@gorhom/bottom-sheet/mock";
import { useImperativeHandle, useState } from "react";

const BottomSheetModal = ({ ref, onDismiss, children }) => {
	const [isOpen, setIsOpen] = useState(false);
	useImperativeHandle(ref, () => ({
		present: () => setIsOpen(true),
		dismiss: () => {
			setIsOpen(false);
			onDismiss();
		},
	}));
	return isOpen && children;
};

module.exports = {
	...libraryMock,
	BottomSheetModal,
	useBottomSheetScrollableCreator: () => undefined,
};
