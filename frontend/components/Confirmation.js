import { createContext, useCallback, useContext, useState } from "react";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { ModalSheet } from "./ModalSheet";

const ConfirmationContext = createContext(null);

export const ConfirmationProvider = ({ children }) => {
	// The request outlives isOpen, so its text stays while the sheet slides away.
	const [request, setRequest] = useState(null);

	const requestConfirmation = useCallback(
		(options) =>
			new Promise((resolve) =>
				setRequest((previous) => ({
					...options,
					resolve,
					isOpen: true,
					id: (previous?.id ?? 0) + 1,
				})),
			),
		[],
	);
	const answerRequest = (isConfirmed) => {
		request.resolve(isConfirmed);
		setRequest((current) =>
			current.id === request.id ? { ...current, isOpen: false } : current,
		);
	};

	return (
		<ConfirmationContext.Provider value={requestConfirmation}>
			{children}
			{request && (
				<ModalSheet
					key={request.id}
					title={request.title}
					isOpen={request.isOpen}
					onClose={() => answerRequest(false)}
				>
					<AppText tone="neutral">{request.message}</AppText>
					<Button
						label={request.confirmLabel}
						variant={request.variant ?? "destructive"}
						onPress={() => answerRequest(true)}
					/>
					<Button
						label={request.cancelLabel ?? "Cancel"}
						variant={request.cancelVariant ?? "neutral"}
						onPress={() => answerRequest(false)}
					/>
				</ModalSheet>
			)}
		</ConfirmationContext.Provider>
	);
};

/**
 * Returns a function of { title, message, confirmLabel, cancelLabel?, variant?, cancelVariant? }
 * to a promised boolean. Closing the sheet cancels.
 */
export const useConfirmation = () => useContext(ConfirmationContext);
